import { Argument, Command, InvalidArgumentError } from 'commander';
import type { Plan } from '@sulear/core/contract';
import type { EntitlementsService } from '../account/entitlements.service.ts';
import { withDatabase } from './with-database.ts';

const PLAN_DAYS: Record<Plan, number> = { monthly: 31, annual: 366 };
const DAY_MS = 86_400_000;

function readDays(text: string): number {
  if (!/^[1-9]\d{0,4}$/.test(text)) {
    throw new InvalidArgumentError('Give a whole number from 1 to 99999.');
  }
  return Number(text);
}

function withAccount(
  email: string,
  work: (entitlements: EntitlementsService, userId: string) => Promise<void>,
): Promise<void> {
  return withDatabase(async database => {
    const { UsersRepository } = await import('../account/users.repository.ts');
    const { EntitlementsRepository } = await import('../account/entitlements.repository.ts');
    const { EntitlementsService } = await import('../account/entitlements.service.ts');
    const user = await new UsersRepository(database).findBy('email', email.trim().toLowerCase());
    if (!user) {
      throw new Error(`No account has the address ${email}. Its owner must sign in once first.`);
    }
    await work(new EntitlementsService(new EntitlementsRepository(database)), user.id);
  });
}

export const planCommand = new Command('plan').description("Grant or revoke an account's plan");

planCommand
  .command('grant')
  .description('Give an account a plan from now, in place of any that it has')
  .argument('<email>')
  .addArgument(new Argument('<plan>').choices(Object.keys(PLAN_DAYS)))
  .option('--days <count>', "how long it lasts (default: the plan's period)", readDays)
  .action((email: string, plan: Plan, { days = PLAN_DAYS[plan] }: { days?: number }) =>
    withAccount(email, async (entitlements, userId) => {
      const expiresAt = new Date(Date.now() + days * DAY_MS);
      await entitlements.grant(userId, { plan, inTrial: false, expiresAt });
      console.log(`${email} has the ${plan} plan until ${expiresAt.toISOString()}.`);
    }),
  );

planCommand
  .command('revoke')
  .description("End an account's plan now")
  .argument('<email>')
  .action((email: string) =>
    withAccount(email, async (entitlements, userId) => {
      await entitlements.revoke(userId);
      console.log(`${email} has no plan.`);
    }),
  );

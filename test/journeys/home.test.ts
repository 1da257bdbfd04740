import { addDays, localDay } from '@sulear/core/calendar';
import { expect, test } from 'vitest';
import { useProduct } from '../support/journey.ts';
import { seedTrip } from '../support/seed-trip.ts';

const product = useProduct();

test('acceptance check 1: Empty app', async () => {
  const phone = await product.signedInPhone();
  await phone.see('Create your first trip');
  for (const name of ['New trip', 'Import', 'Plan with AI']) {
    expect(await phone.control(name).count()).toBe(1);
  }
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.page.getByRole('button', { name: 'Community' }).click();
  await phone.see('New Post');
  await phone.tap('My Trips');
  await phone.see('No trips yet');
});

test("Home shows the active trip's day, next stop, budget, checklist and maps", async () => {
  const user = await product.api.signIn();
  const yesterday = addDays(localDay(), -1);
  await seedTrip(user, {
    name: 'Fim do Mundo',
    status: 'active',
    startDate: yesterday,
    budgetBRL: '5000',
    stops: [
      'Comodoro Rivadavia',
      { search: 'Río Gallegos', reachedOn: yesterday, nights: 3 },
      'Ushuaia',
    ],
    expenses: [
      {
        amount: '1180',
        currency: 'BRL',
        rateToBRL: '1',
        amountBRL: '1180.00',
        category: 'fuel',
        date: yesterday,
      },
    ],
    checklist: [true, true, true, false].map(done => ({ section: 'gear', title: 'Item', done })),
  });
  await seedTrip(user, { name: 'Only an idea' });
  const phone = await product.signedInPhone({ email: user.email });

  await phone.see(/Day\s\d\sof\s\d/);
  await expect
    .poll(() => phone.control(/Next stop/).innerText())
    .toMatch(/Ushuaia\s.+ · 5\d\d\skm$/);
  await phone.see(/1,180.00 spent/);
  await phone.see(/R\$\s[\d,]+ a day left/);
  await phone.see('Vehicle 75%');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Arrived: Ushuaia');
  await phone.undo();
  await phone.see('Next stop');
  await phone.tap(/maps/i);
  await phone.see('Offline Maps');
});

import { Body, Controller, Delete, Get, HttpCode, Patch } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  accountChangeSchema,
  accountSchema,
  type Account,
  type AccountChange,
} from '@sulear/core/contract';
import { UserId } from '../http/session.decorators.ts';
import { AccountService } from './account.service.ts';

@Controller('account')
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

  @Get()
  @ApiOperation({ summary: 'The signed-in user and their plan' })
  @ApiOkResponse({ standardSchema: accountSchema })
  read(@UserId() userId: string): Promise<Account> {
    return this.accounts.read(userId);
  }

  @Patch()
  @ApiOperation({ summary: 'Change the display name' })
  @ApiOkResponse({ standardSchema: accountSchema })
  change(
    @UserId() userId: string,
    @Body({ schema: accountChangeSchema }) { displayName }: AccountChange,
  ): Promise<Account> {
    return this.accounts.rename(userId, displayName);
  }

  @Delete()
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete the account with its posts, replies and unshared trips' })
  remove(@UserId() userId: string): Promise<void> {
    return this.accounts.remove(userId);
  }
}

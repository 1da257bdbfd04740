import { Body, Controller, Delete, Get, Headers, HttpCode, Param, Post } from '@nestjs/common';
import { ApiAcceptedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  acceptanceSchema,
  invitationSchema,
  newInvitationSchema,
  sentInvitationSchema,
  type Acceptance,
  type Invitation,
  type NewInvitation,
  type SentInvitation,
} from '@sulear/core/contract';
import { idSchema } from '@sulear/core/records';
import { languageOf } from '../http/language.ts';
import { UserId } from '../http/session.decorators.ts';
import { InvitationsService } from './invitations.service.ts';

const Id = (): ParameterDecorator => Param('id', { schema: idSchema });

@Controller()
export class InvitationsController {
  constructor(private readonly invitations: InvitationsService) {}

  @Post('trips/:id/invitations')
  @HttpCode(202)
  @ApiOperation({ summary: 'Invite an address to a trip that you own' })
  @ApiAcceptedResponse({ standardSchema: sentInvitationSchema })
  invite(
    @UserId() userId: string,
    @Id() tripId: string,
    @Body({ schema: newInvitationSchema }) { email }: NewInvitation,
    @Headers() headers: Record<string, string | undefined>,
  ): Promise<SentInvitation> {
    return this.invitations.invite(userId, tripId, email, languageOf(headers['accept-language']));
  }

  @Get('invitations')
  @ApiOperation({ summary: 'The open invitations for your address, newest first' })
  @ApiOkResponse({ standardSchema: invitationSchema.array() })
  received(@UserId() userId: string): Promise<Invitation[]> {
    return this.invitations.received(userId);
  }

  @Get('invitations/sent')
  @ApiOperation({ summary: 'The open invitations to the trips that you own' })
  @ApiOkResponse({ standardSchema: sentInvitationSchema.array() })
  sent(@UserId() userId: string): Promise<SentInvitation[]> {
    return this.invitations.sent(userId);
  }

  @Post('invitations/:id/accept')
  @HttpCode(200)
  @ApiOperation({ summary: 'Join the trip' })
  @ApiOkResponse({ standardSchema: acceptanceSchema })
  accept(@UserId() userId: string, @Id() id: string): Promise<Acceptance> {
    return this.invitations.accept(userId, id);
  }

  @Delete('invitations/:id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Decline an invitation, or withdraw one of yours' })
  dismiss(@UserId() userId: string, @Id() id: string): Promise<void> {
    return this.invitations.dismiss(userId, id);
  }
}

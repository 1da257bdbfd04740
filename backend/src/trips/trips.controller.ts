import { Controller, Delete, HttpCode, Param } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { removalSchema, type Removal } from '@sulear/core/contract';
import { idSchema } from '@sulear/core/records';
import { UserId } from '../http/session.decorators.ts';
import { TripsService } from './trips.service.ts';

@Controller('trips')
export class TripsController {
  constructor(private readonly trips: TripsService) {}

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Erase a trip that lies in Recently deleted' })
  erase(@UserId() userId: string, @Param('id', { schema: idSchema }) id: string): Promise<void> {
    return this.trips.eraseDeleted(userId, id);
  }

  @Delete(':id/members/:userId')
  @ApiOperation({ summary: 'Remove a companion from your trip, or leave a trip' })
  @ApiOkResponse({ standardSchema: removalSchema })
  removeMember(
    @UserId() callerId: string,
    @Param('id', { schema: idSchema }) id: string,
    @Param('userId', { schema: idSchema }) userId: string,
  ): Promise<Removal> {
    return this.trips.removeMember(callerId, id, userId);
  }
}

import { Module } from '@nestjs/common';
import { FxController } from './fx.controller.ts';
import { FxRepository } from './fx.repository.ts';
import { FxService } from './fx.service.ts';

@Module({ controllers: [FxController], providers: [FxService, FxRepository] })
export class FxModule {}

import { type ArgumentsHost, Catch } from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import type { Request } from 'express';

/** Drops the error that Multer raises when a client cancels its upload, which Nest would log as a server error. */
@Catch()
export class AbortedUploadFilter extends BaseExceptionFilter {
  override catch(exception: unknown, host: ArgumentsHost): void {
    if (!host.switchToHttp().getRequest<Request>().readableAborted) {
      super.catch(exception, host);
    }
  }
}

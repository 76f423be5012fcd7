import { type CanActivate, type ExecutionContext, Injectable, PayloadTooLargeException } from '@nestjs/common';
import type { Request } from 'express';
import { MAX_BODY_BYTES } from './upload-limits.js';

/** Rejects an oversized body before it is read. Multer's fileSize limit covers a body without Content-Length. */
@Injectable()
export class ContentLengthGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    const contentLength = Number(context.switchToHttp().getRequest<Request>().headers['content-length'] ?? 0);
    if (contentLength > MAX_BODY_BYTES) {
      throw new PayloadTooLargeException(`Request body is ${contentLength} bytes; expected at most ${MAX_BODY_BYTES}`);
    }
    return true;
  }
}

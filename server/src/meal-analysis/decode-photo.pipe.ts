import {
  BadRequestException,
  Injectable,
  type PipeTransform,
  UnprocessableEntityException,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import sharp from 'sharp';
import { decodeModelInput, type ModelInput } from '../recognition/model-input.js';
import { MAX_PHOTO_SIDE_PX } from './upload-limits.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Validates the uploaded file by its content, ignoring its name and declared type, and decodes it in memory. */
@Injectable()
export class DecodePhotoPipe implements PipeTransform {
  async transform(file: Express.Multer.File | undefined): Promise<ModelInput> {
    if (!file) {
      throw new BadRequestException('Missing multipart file field "photo"');
    }
    // Checked before sharp sees the file, so that no other format's decoder runs on untrusted input.
    if (!file.buffer.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
      throw new UnsupportedMediaTypeException('photo is not a JPEG');
    }

    // metadata() reads only the header, so it needs no pixel limit.
    const { width, height } = await sharp(file.buffer, { limitInputPixels: false }).metadata().catch(rejectCorruptJpeg);
    if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
      throw new UnprocessableEntityException(
        `photo is ${width}x${height} px; expected no side over ${MAX_PHOTO_SIDE_PX} px`,
      );
    }
    return decodeModelInput(file.buffer).catch(rejectCorruptJpeg);
  }
}

function rejectCorruptJpeg(): never {
  throw new UnprocessableEntityException('photo is a corrupt or truncated JPEG');
}

import { ApiProperty } from '@nestjs/swagger';
import { MAX_PHOTO_SIDE_PX } from '../upload-limits.js';

export class PhotoUploadDto {
  @ApiProperty({ type: 'string', format: 'binary', description: `A JPEG with no side over ${MAX_PHOTO_SIDE_PX} px.` })
  photo: Buffer;
}

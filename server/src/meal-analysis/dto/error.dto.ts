import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';

export class ErrorDto {
  @ApiProperty({ type: 'integer', example: 400 })
  statusCode: number;

  @ApiProperty({ description: 'The cause, for developers.', example: 'Missing multipart file field "photo"' })
  message: string;

  @ApiPropertyOptional({ description: 'The HTTP reason phrase.', example: 'Bad Request' })
  error?: string;
}

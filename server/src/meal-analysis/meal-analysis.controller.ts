import {
  Controller,
  HttpCode,
  HttpStatus,
  Post,
  UploadedFile,
  UseFilters,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes, ApiExtraModels, ApiOperation, ApiResponse, refs } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { ModelInput } from '../recognition/model-input.js';
import { AbortedUploadFilter } from './aborted-upload.filter.js';
import { ContentLengthGuard } from './content-length.guard.js';
import { DecodePhotoPipe } from './decode-photo.pipe.js';
import { ErrorDto } from './dto/error.dto.js';
import { MealSuggestionDto } from './dto/meal-suggestion.dto.js';
import { NoFoodDto } from './dto/no-food.dto.js';
import { PhotoUploadDto } from './dto/photo-upload.dto.js';
import { MealAnalysisService } from './meal-analysis.service.js';
import { MAX_BODY_BYTES, MAX_PHOTO_SIDE_PX } from './upload-limits.js';

@Controller('meal-analysis')
export class MealAnalysisController {
  constructor(private readonly mealAnalysisService: MealAnalysisService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @UseGuards(ThrottlerGuard, ContentLengthGuard)
  @UseInterceptors(FileInterceptor('photo', { limits: { fileSize: MAX_BODY_BYTES, fields: 0 } }))
  @UseFilters(AbortedUploadFilter)
  @ApiOperation({ summary: 'Suggest one practical change for the meal in a photo' })
  @ApiConsumes('multipart/form-data')
  @ApiBody({ type: PhotoUploadDto })
  @ApiExtraModels(MealSuggestionDto, NoFoodDto)
  @ApiResponse({
    status: 200,
    schema: { oneOf: refs(MealSuggestionDto, NoFoodDto) },
    description: 'A suggestion with its reason, or noFood.',
  })
  @ApiResponse({ status: 400, type: ErrorDto, description: 'A missing or extra field, or malformed multipart data.' })
  @ApiResponse({ status: 413, type: ErrorDto, description: `The body is over ${MAX_BODY_BYTES} bytes.` })
  @ApiResponse({ status: 415, type: ErrorDto, description: 'The photo is not a JPEG.' })
  @ApiResponse({ status: 422, type: ErrorDto, description: `A corrupt JPEG, or a side over ${MAX_PHOTO_SIDE_PX} px.` })
  @ApiResponse({ status: 429, type: ErrorDto, description: 'The rate limit is exceeded. See the Retry-After header.' })
  @ApiResponse({ status: 503, type: ErrorDto, description: 'The inference queue is full or the database is down.' })
  analyseMeal(@UploadedFile(DecodePhotoPipe) photo: ModelInput): Promise<MealSuggestionDto | NoFoodDto> {
    return this.mealAnalysisService.analyseMeal(photo);
  }
}

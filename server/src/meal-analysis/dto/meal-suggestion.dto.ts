import { ApiProperty } from '@nestjs/swagger';

export class MealSuggestionDto {
  @ApiProperty({ description: 'One practical change.', example: 'Add a handful of salad leaves on the side.' })
  suggestion: string;

  @ApiProperty({ description: 'Why it helps.', example: 'Vegetables add volume, which can help with hunger.' })
  reason: string;
}

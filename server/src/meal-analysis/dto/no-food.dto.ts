import { ApiProperty } from '@nestjs/swagger';

export class NoFoodDto {
  @ApiProperty({ type: Boolean, enum: [true], description: 'No food was recognised in the photo.' })
  noFood: true;
}

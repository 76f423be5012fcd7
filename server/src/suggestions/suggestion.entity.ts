import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { SUGGESTION_CATEGORIES, type SuggestionCategory } from './suggestion-category.js';

/** One row of the suggestion catalogue. Only migrations write to this table. */
@Entity('suggestions')
export class Suggestion {
  @PrimaryGeneratedColumn()
  id: number;

  @Column({ type: 'enum', enum: SUGGESTION_CATEGORIES, enumName: 'suggestion_category' })
  category: SuggestionCategory;

  @Column({ type: 'text', unique: true })
  text: string;

  @Column({ type: 'text' })
  reason: string;
}

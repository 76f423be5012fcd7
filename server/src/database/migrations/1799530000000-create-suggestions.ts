import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSuggestions1799530000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TYPE suggestion_category AS ENUM (
        'general', 'sweet', 'fruit', 'addVegetables', 'addProtein', 'starchHeavy', 'balanced', 'hasVegetables'
      )
    `);
    await queryRunner.query(`
      CREATE TABLE suggestions (
        id SERIAL PRIMARY KEY,
        category suggestion_category NOT NULL,
        text text NOT NULL UNIQUE,
        reason text NOT NULL
      )
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE suggestions');
    await queryRunner.query('DROP TYPE suggestion_category');
  }
}

import type { NestExpressApplication } from '@nestjs/platform-express';
import request, { type Test } from 'supertest';

export function createAnalysisRequest(app: NestExpressApplication): Test {
  return request(app.getHttpServer()).post('/meal-analysis');
}

export function postPhoto(app: NestExpressApplication, photo: Buffer): Test {
  return createAnalysisRequest(app).attach('photo', photo, 'meal.jpg');
}

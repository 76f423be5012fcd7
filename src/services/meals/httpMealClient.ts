import axios from 'axios';
import { z } from 'zod/v3';

import type { paths } from '@/types/api.generated';

import type { MealAnalysisReply, MealClient } from '../interfaces/mealClient';

const ANALYSIS_PATH: keyof paths = '/meal-analysis';
const ANALYSIS_TIMEOUT_MS = 20_000;

const sentenceSchema = z.string().trim().min(1);
const replySchema: z.ZodType<MealAnalysisReply> = z.union([
  z.object({ suggestion: sentenceSchema, reason: sentenceSchema }),
  z.object({ noFood: z.literal(true) }),
]);

interface HttpMealClientOptions {
  getBaseUrl: () => string;
  createPhotoPart?: (photoUri: string) => Promise<Blob>;
}

/** React Native's FormData uploads a file from an object with its uri, in place of a Blob. */
async function createFilePart(photoUri: string): Promise<Blob> {
  return { uri: photoUri, name: 'meal.jpg', type: 'image/jpeg' } as unknown as Blob;
}

export function createHttpMealClient({
  getBaseUrl,
  createPhotoPart = createFilePart,
}: HttpMealClientOptions): MealClient {
  return {
    async analyzePhoto(photoUri, signal) {
      const form = new FormData();
      form.append('photo', await createPhotoPart(photoUri));
      const response = await axios.postForm(ANALYSIS_PATH, form, {
        baseURL: getBaseUrl(),
        timeout: ANALYSIS_TIMEOUT_MS,
        withCredentials: false,
        signal,
      });
      return replySchema.parse(response.data);
    },
  };
}

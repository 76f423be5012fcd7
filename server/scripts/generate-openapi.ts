import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';

const OPENAPI_FILE_URL = new URL('../openapi.json', import.meta.url);

async function generateOpenApiJson(): Promise<string> {
  // Preview mode instantiates no provider, so it opens no database connection.
  const app = await NestFactory.create(AppModule, { preview: true, logger: ['error'] });
  const config = new DocumentBuilder()
    .setTitle('Evenday API')
    .setDescription('Meal-photo analysis for the Evenday app. The server stores nothing from a request.')
    .setVersion('1.0.0')
    .build();
  const document = SwaggerModule.createDocument(app, config, {
    operationIdFactory: (_controllerKey, methodKey) => methodKey,
  });
  await app.close();
  return `${JSON.stringify(document, null, 2)}\n`;
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const openApiJson = await generateOpenApiJson();

if (!options.check) {
  await writeFile(OPENAPI_FILE_URL, openApiJson);
} else if ((await readFile(OPENAPI_FILE_URL, 'utf8')) !== openApiJson) {
  console.error('openapi.json is out of date. Run `npm run generate:openapi`.');
  process.exitCode = 1;
}

import { Injectable, type OnApplicationShutdown, type OnModuleInit, ServiceUnavailableException } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { Environment } from '../config/environment.js';
import { readClassifier } from './classifier-file.js';
import { type Classifier, classifyFeatures, type PhotoCategory } from './classifier.js';
import { createInferencePool, type InferencePool, isQueueFullError } from './inference-pool.js';
import { INPUT_BYTE_COUNT, type ModelInput } from './model-input.js';

@Injectable()
export class RecognitionService implements OnModuleInit, OnApplicationShutdown {
  private readonly classifier: Classifier = readClassifier();
  private readonly pool: InferencePool;

  constructor(config: ConfigService<Environment, true>) {
    this.pool = createInferencePool(
      config.get('INFERENCE_WORKER_COUNT', { infer: true }),
      config.get('INFERENCE_QUEUE_SIZE', { infer: true }),
    );
  }

  /** Runs one inference, so that a model that cannot load stops the start-up instead of failing requests. */
  async onModuleInit(): Promise<void> {
    await this.classifyPhoto(new Uint8Array(INPUT_BYTE_COUNT));
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.destroy();
  }

  async classifyPhoto(photo: ModelInput): Promise<PhotoCategory> {
    try {
      return classifyFeatures(this.classifier, await this.pool.run(photo));
    } catch (error) {
      throw isQueueFullError(error) ? new ServiceUnavailableException('The inference queue is full') : error;
    }
  }
}

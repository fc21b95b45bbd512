/** Options for the OpenAPI document, which is generated from the routes' Zod schemas. */
import type { FastifyDynamicSwaggerOptions, SwaggerTransform } from '@fastify/swagger';
import { COMPLAINT_LIMITS } from '@lajur/core/complaints';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';

export function getOpenApiOptions(publicUrl: string): FastifyDynamicSwaggerOptions {
  return {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lajur content service', version },
      servers: [{ url: publicUrl }],
    },
    // Routes without a summary, such as those of the back office, are not part of the API.
    transform: (route) =>
      route.schema?.summary ? jsonSchemaTransform(route) : { url: route.url, schema: { hide: true } },
  };
}

/** Documents a route's JSON body also as the `complaint` field of a multipart body with photos. */
export const addMultipartBody: SwaggerTransform = (route) => {
  const { schema, url } = jsonSchemaTransform(route);
  const photos = {
    type: 'array',
    maxItems: COMPLAINT_LIMITS.maxPhotoCount,
    items: { type: 'string', format: 'binary' },
  };
  const content = {
    'application/json': { schema: schema.body },
    'multipart/form-data': {
      schema: { type: 'object', required: ['complaint'], properties: { complaint: schema.body, photos } },
    },
  };
  return { url, schema: { ...schema, body: { content } } };
};

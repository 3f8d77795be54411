import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const openapi = {
  info: { title: 'Transload Yard API', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

const file = z.string().meta({ format: 'binary' });

/** An upload reads its own form as it streams in, so its `form` shape only describes it. */
function transform({ schema, route, ...rest }) {
  const form = route.config?.form;
  const described = form ? { ...schema, body: form.extend({ file }), consumes: ['multipart/form-data'] } : schema;
  return jsonSchemaTransform({ schema: described, route, ...rest });
}

export const describeRoutes = (app) => app.register(swagger, { openapi, transform });

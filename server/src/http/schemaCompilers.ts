import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Each schema is compiled on its first use, which keeps start-up short. */
export function setSchemaCompilers(http: FastifyInstance): void {
  http.setValidatorCompiler<z.ZodType>((definition) => {
    let validate: ReturnType<typeof validatorCompiler> | undefined;
    return (data) => {
      validate ??= validatorCompiler({ ...definition, schema: z.compile(definition.schema) });
      return validate(data);
    };
  });

  http.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiledSchema: z.ZodType | undefined;
    return (data) => {
      compiledSchema ??= z.compile(schema);
      // Parsing drops every field that the contract does not name, so a wide row cannot leak.
      return JSON.stringify(compiledSchema.parse(data));
    };
  });
}

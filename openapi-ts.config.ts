import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'src/api/generated', entryFile: false },
  logs: { file: false, level: 'silent' },
  parser: {
    patch: {
      // An interceptor adds X-Device-Id to every request, so no call takes it as an argument.
      operations: (_method, _path, operation) => {
        operation.parameters = operation.parameters?.filter(
          (parameter) => !('name' in parameter && parameter.name === 'X-Device-Id'),
        ) as typeof operation.parameters;
      },
    },
  },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/sdk', auth: false },
    '@hey-api/typescript',
    // Forms read their length limits from these schemas.
    { name: '@hey-api/schemas', type: 'form' },
  ],
});

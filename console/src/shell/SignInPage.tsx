import { CODE_MINUTES, oneTimeCode } from '@eight-bells/contract/accounts/credentials';
import { type OperatorCredentials, operatorCredentials } from '@eight-bells/contract/console/input';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { Box, Button, Card, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { useLogin } from 'react-admin';
import { z } from 'zod';
import { callApi } from '../api/client';
import { FormError, SchemaForm, StringInput, SubmitButton } from '../ui/SchemaForm';
import { BRAND_SURFACE } from '../ui/theme';
import { Brand } from './Brand';

const codeSchema = z.object({ code: oneTimeCode });

export function SignInPage() {
  const login = useLogin();
  const [credentials, setCredentials] = useState<OperatorCredentials>();
  const [step, setStep] = useState<'password' | 'code'>('password');

  async function requestCode(body: OperatorCredentials) {
    await callApi(consoleRoutes.requestCode, { body });
    setCredentials(body);
    setStep('code');
  }

  return (
    <Box component="main" sx={{ minHeight: '100vh', display: 'grid', placeItems: 'center', p: 2 }}>
      <Card sx={{ width: '100%', maxWidth: 440 }}>
        <Box sx={{ ...BRAND_SURFACE, px: 3, py: 2 }}>
          <Brand />
        </Box>
        {step === 'password' ? (
          <SchemaForm
            key={step}
            schema={operatorCredentials}
            defaultValues={credentials}
            onSubmit={requestCode}
          >
            <Stack spacing={1} useFlexGap sx={{ p: 3 }}>
              <Typography variant="h1" gutterBottom>
                Sign in to the console
              </Typography>
              <StringInput source="email" label="Email" type="email" autoComplete="username" autoFocus />
              <StringInput
                source="password"
                label="Password"
                type="password"
                autoComplete="current-password"
              />
              <FormError />
              <SubmitButton label="Email me a code" />
            </Stack>
          </SchemaForm>
        ) : (
          <SchemaForm key={step} schema={codeSchema} onSubmit={({ code }) => login({ ...credentials, code })}>
            <Stack spacing={1} useFlexGap sx={{ p: 3 }}>
              <Typography variant="h1">Check your email</Typography>
              <Typography color="textSecondary" gutterBottom sx={{ overflowWrap: 'anywhere' }}>
                We sent a code to {credentials?.email}. It works for {CODE_MINUTES} minutes.
              </Typography>
              <StringInput
                source="code"
                label="Code"
                autoComplete="one-time-code"
                autoFocus
                slotProps={{ htmlInput: { inputMode: 'numeric' } }}
              />
              <FormError />
              <SubmitButton label="Sign in" />
              <Button onClick={() => setStep('password')}>Ask for a new code</Button>
            </Stack>
          </SchemaForm>
        )}
      </Card>
    </Box>
  );
}

import openApi from '../../../../server/openapi.json';
import { LIMITS, signUpSchema } from './formSchemas';

const VALID_VALUES = {
  email: 'mina@example.com',
  password: 'long enough',
  birthYear: '1990',
  isAdultConfirmed: true,
  hasAcceptedTerms: true,
};

test('the limits are those of the server', () => {
  const { password, birthYear } = openApi.components.schemas.RegisterRequest.properties;
  const { code } = openApi.components.schemas.PasswordResetConfirmation.properties;

  expect(LIMITS).toEqual({
    minPasswordLength: password.minLength,
    maxPasswordLength: password.maxLength,
    minBirthYear: birthYear.minimum,
    codeLength: Number(code.pattern.match(/\{(\d+)\}/)[1]),
  });
});

test.each([
  ['email', ' mina+travel@example.co.kr ', 'mina+travel@example.co.kr'],
  ['email', '미나@예시.한국', '미나@예시.한국'],
  ['birthYear', ' １９９０ ', 1990],
  ['password', ' spaces stay ', ' spaces stay '],
])('%s %j is sent as %j', (field, input, expectedValue) => {
  expect(signUpSchema.parse({ ...VALID_VALUES, [field]: input })[field]).toBe(expectedValue);
});

test.each([
  ['email', 'mina@example', 'email'],
  ['password', '비밀번호'.normalize('NFD'), 'passwordTooShort'],
  ['birthYear', '90', 'birthYear'],
  ['birthYear', '2999', 'birthYear'],
  ['isAdultConfirmed', false, 'adultConfirmation'],
  ['hasAcceptedTerms', false, 'terms'],
])('%s %j is refused with %s', (field, input, expectedMessage) => {
  const { error } = signUpSchema.safeParse({ ...VALID_VALUES, [field]: input });

  expect(error.issues[0].message).toBe(expectedMessage);
});

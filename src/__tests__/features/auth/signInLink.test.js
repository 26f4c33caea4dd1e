import { parseSignInLink } from '../../../features/auth/useSignInLink';

it('decodes the e-mail address and the code', () => {
  expect(
    parseSignInLink('corbel://sign-in?code=012345&email=a%2Bb%40example.com'),
  ).toEqual({ email: 'a+b@example.com', code: '012345' });
});

it.each([
  null,
  'https://example.com/sign-in?email=a%40example.com&code=123456',
  'corbel://sign-in?email=a%40example.com&code=12345',
  'corbel://sign-in?code=123456',
])('ignores %s', url => {
  expect(parseSignInLink(url)).toBeNull();
});

import { getHalalStatus } from '@/utils/halalStatus';

const certExpiresAt = '2027-01-15T16:00:00Z';

test.each([
  ['2027-01-15T15:59:59Z', 'certified'],
  ['2027-01-15T16:00:00Z', 'certificate_expired'],
])('a certificate that ends on 15 January in Singapore at %s is %s', (now, expected) => {
  expect(getHalalStatus({ halalStatus: 'certified', certExpiresAt }, Date.parse(now))).toBe(
    expected
  );
});

test('a slow device clock cannot restore an expired certificate', () => {
  expect(getHalalStatus({ halalStatus: 'certificate_expired', certExpiresAt }, 0)).toBe(
    'certificate_expired'
  );
});

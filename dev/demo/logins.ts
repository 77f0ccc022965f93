import type * as Schema from '../../src/networking/generated/api';

export const DEMO_ORGANIZATIONS = {
  main: { id: 'clearwater', name: 'Clearwater Services' },
  second: { id: 'harbor-hotel', name: 'Harbour View Hotel' },
  empty: { id: 'northgate', name: 'Northgate Facilities' },
};

export type OrganizationKey = keyof typeof DEMO_ORGANIZATIONS;
export type DemoApiKeys = Record<OrganizationKey, string>;
export type DemoLogin = Schema.User & { password: string; description: string };

export const ORGANIZATION_KEYS = Object.keys(DEMO_ORGANIZATIONS) as OrganizationKey[];

function createMembership(organizationKey: OrganizationKey, role: Schema.Role) {
  const { id, name } = DEMO_ORGANIZATIONS[organizationKey];
  return { orgId: id, organizationName: name, role, password: 'doseline-demo' };
}

export const DEMO_LOGINS = {
  technician: {
    id: 'U-1',
    email: 'technician@example.com',
    displayName: 'Alex Morgan',
    description: 'Technician, 8 systems',
    ...createMembership('main', 'technician'),
  },
  viewer: {
    id: 'U-2',
    email: 'viewer@example.com',
    displayName: 'Priya Shah',
    description: 'Viewer of the same systems',
    ...createMembership('main', 'viewer'),
  },
  secondOrganization: {
    id: 'U-3',
    email: 'hotel@example.com',
    displayName: 'Jonas Weber',
    description: 'Another organisation, 2 systems',
    ...createMembership('second', 'technician'),
  },
  emptyOrganization: {
    id: 'U-4',
    email: 'empty@example.com',
    displayName: 'Sam Okafor',
    description: 'An organisation with no systems',
    ...createMembership('empty', 'technician'),
  },
} satisfies Record<string, DemoLogin>;

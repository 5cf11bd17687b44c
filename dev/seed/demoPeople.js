// The admin and the employee have no enrolled face, so that a developer can enrol their own.
export const DEMO_LOGINS = {
  admin: 'meera@northwind.test',
  manager: 'arjun@northwind.test',
  employee: 'sofia@northwind.test',
  visitor: 'daniel@brightline.test',
};

export const ADMIN_NAME = 'Meera Nair';

/** The first name of each team is its manager's. */
export const TEAMS = [
  ['Arjun Rao', 'Sofía Marín', 'Kwame Mensah', 'Hannah Berg', 'Yusuf Demir', 'Chloe Martin'],
  ['Priya Shah', 'Mateo Ortega', 'Aiko Tanaka', 'Oliver Grant', 'Fatima Zahra', 'Noah Fischer'],
  ['Elena Petrova', 'Rahul Verma', 'Grace Adeyemi', 'Lucas Moreau', 'Inés Navarro'],
];

export const VISITORS = [
  {name: 'Daniel Okafor', company: 'Brightline Ltd', email: DEMO_LOGINS.visitor},
  {name: 'Lena Schmidt', company: 'Kestrel Audit', email: 'lena@kestrel.test'},
  {name: 'Tomás Álvarez', company: 'City Works', email: 'tomas@cityworks.test'},
  {name: 'Mei Chen', company: 'Harbour Logistics', email: 'mei@harbour.test'},
];

export const UNVERIFIED_VISITOR = {
  name: 'Samuel Reed',
  company: 'Reed & Partners',
  email: 'samuel@reed.test',
};

export function buildStaffEmail(name) {
  const [firstName] = name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().split(' ');
  return `${firstName}@northwind.test`;
}

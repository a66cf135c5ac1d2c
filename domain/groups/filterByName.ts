const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeName(name: string): string {
  return name.trim().toLowerCase().normalize("NFD").replace(COMBINING_MARKS, "");
}

/** Returns the people whose name contains `search`, ignoring case and accents. */
export function filterByName<Person extends { displayName: string }>(
  people: Person[],
  search: string
): Person[] {
  const searchTerm = normalizeName(search);
  return people.filter(({ displayName }) => normalizeName(displayName).includes(searchTerm));
}

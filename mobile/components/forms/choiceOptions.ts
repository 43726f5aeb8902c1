import { getNameKey } from '@fieldvouch/domain';
import type { Site } from '@fieldvouch/domain';
import type { ChoiceOption } from '../ui/ChoiceField';

export function createOption({ id, name }: { id: string; name: string }): ChoiceOption {
  return { value: id, label: name };
}

/** Adds the customer to a name that several sites have, such as "Head Office". */
export function createSiteOptions(sites: Site[]): ChoiceOption[] {
  const siteCountsByName = new Map<string, number>();
  for (const nameKey of sites.map(({ name }) => getNameKey(name))) {
    siteCountsByName.set(nameKey, (siteCountsByName.get(nameKey) ?? 0) + 1);
  }
  return sites.map(({ id, name, customerName }) => ({
    value: id,
    label: siteCountsByName.get(getNameKey(name)) === 1 ? name : `${name} (${customerName})`,
  }));
}

import * as z from 'zod';
import type { Shortcut } from '../model/shortcut';
import type { AppTarget } from '../model/target';
import { normalizeText } from '../search';
import { uniteLists } from './collections';

/** The end of a number is the same in its national and international spellings. */
const PHONE_SUFFIX_LENGTH = 7;

const commonFields = {
  id: z.string().min(1),
  /** False when its own phone had a duplicate contact, or another activity of the app. */
  isUnique: z.boolean(),
};

/** What finds a contact or an app again on a phone where its id differs. */
export const identitySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('contact'),
    ...commonFields,
    name: z.string(),
    /** The suffixes of its phone numbers or, without any, its e-mail addresses. */
    addresses: z.array(z.string()),
  }),
  z.object({
    type: z.literal('app'),
    ...commonFields,
    packageName: z.string(),
    className: z.string().optional(),
    isWorkProfile: z.boolean(),
  }),
]);
export type Identity = z.infer<typeof identitySchema>;

function listAddresses({
  phoneNumbers = [],
  actions = [],
}: Shortcut): string[] {
  return phoneNumbers.length > 0
    ? phoneNumbers.map(phoneNumber =>
        phoneNumber.replace(/\D/g, '').slice(-PHONE_SUFFIX_LENGTH),
      )
    : actions.flatMap(({ target }) =>
        target.type === 'email' ? target.address.toLowerCase() : [],
      );
}

function createIdentity(shortcut: Shortcut): Identity {
  const { id, title, target } = shortcut;
  return target.type === 'app'
    ? {
        type: 'app',
        id,
        isUnique: true,
        packageName: target.packageName,
        className: target.className,
        isWorkProfile: target.userSerial !== undefined,
      }
    : {
        type: 'contact',
        id,
        isUnique: true,
        name: title,
        addresses: listAddresses(shortcut),
      };
}

/** Only identities with the same key can stand for each other. */
function createGroupKey(identity: Identity): string {
  return identity.type === 'app'
    ? `app:${identity.packageName}:${identity.isWorkProfile}`
    : `contact:${normalizeText(identity.name)}`;
}

function getAddresses(identity: Identity): string[] {
  return identity.type === 'contact' ? identity.addresses : [];
}

function getClassName(identity: Identity): string | undefined {
  return identity.type === 'app' ? identity.className : undefined;
}

function hasSharedAddress(first: Identity, second: Identity): boolean {
  const addresses = getAddresses(second);
  return getAddresses(first).some(address => addresses.includes(address));
}

function findOnlyId(identities: Identity[]): string | undefined {
  return identities.length === 1 ? identities[0].id : undefined;
}

/** The contacts and apps of this phone. */
export class IdentityIndex {
  private readonly identitiesById = new Map<string, Identity>();
  private readonly groups = new Map<string, Identity[]>();
  private readonly workTargets: AppTarget[];

  constructor(contactsAndApps: readonly Shortcut[]) {
    this.workTargets = contactsAndApps.flatMap(({ target }) =>
      target.type === 'app' && target.userSerial !== undefined ? target : [],
    );
    for (const identity of contactsAndApps.map(createIdentity)) {
      const key = createGroupKey(identity);
      const group = this.groups.get(key) ?? [];
      group.push(identity);
      this.groups.set(key, group);
      this.identitiesById.set(identity.id, identity);
    }
  }

  /** Undefined unless `id` is a contact or an app of this phone. */
  findIdentity(id: string): Identity | undefined {
    const identity = this.identitiesById.get(id);
    return (
      identity && {
        ...identity,
        isUnique: this.listCandidates(identity).length === 1,
      }
    );
  }

  /** The id that `identity` has on this phone; undefined when it is absent or ambiguous. */
  findLocalId(identity: Identity): string | undefined {
    const candidates = this.listCandidates(identity);
    const className = getClassName(identity);
    const sameActivityId =
      className &&
      findOnlyId(candidates.filter(entry => getClassName(entry) === className));
    // It goes first, because a package's id can name another activity on this phone.
    if (sameActivityId) {
      return sameActivityId;
    }
    // An equal id alone proves nothing: another phone may give it to another contact.
    const sameIdEntry = this.identitiesById.get(identity.id);
    if (
      sameIdEntry &&
      (createGroupKey(sameIdEntry) === createGroupKey(identity) ||
        hasSharedAddress(sameIdEntry, identity))
    ) {
      return identity.id;
    }
    return identity.isUnique ? findOnlyId(candidates) : undefined;
  }

  /** Moves a work app's target to this phone's profile, if only one has the app. */
  localizeTarget(target: AppTarget): AppTarget {
    if (target.userSerial === undefined) {
      return target;
    }
    const userSerials = uniteLists(
      this.workTargets
        .filter(({ packageName }) => packageName === target.packageName)
        .map(({ userSerial }) => userSerial),
    );
    return userSerials.length === 1
      ? { ...target, userSerial: userSerials[0] }
      : target;
  }

  /** Namesakes are candidates when they share an address, or when neither has one. */
  private listCandidates(identity: Identity): Identity[] {
    const group = this.groups.get(createGroupKey(identity)) ?? [];
    return group.filter(entry =>
      getAddresses(identity).length === 0
        ? getAddresses(entry).length === 0
        : hasSharedAddress(entry, identity),
    );
  }
}

import { isUnplaced } from '@safety/core/incidents/unplaced';
import { omit, partition, pick, sortBy } from 'es-toolkit';
import { combineHazards } from '../combine-hazards';
import { isAllClear, type Hazard, type HazardMessage } from '../hazard';

/** Bounds the work of combining them, which happens under the organization's lock. */
const MAX_SIMULTANEOUS_MESSAGES = 30;

/** The messages about one hazard. Its incident, if it has one, has the same `id`. */
export interface Chain {
  id: string;
  /** Includes superseded messages, and those that are only known by reference. */
  messageIds: string[];
  /** The latest descriptions and the latest cancellations. */
  messages: HazardMessage[];
}

interface ChainState {
  /** Null while only a cancellation has arrived. */
  hazard: Hazard | null;
  isCancelled: boolean;
}

function hasReference(message: HazardMessage, target: HazardMessage): boolean {
  return message.id !== target.id && message.referencedIds.includes(target.id);
}

/** A reference outranks `sentAt`, which depends on the sender's clock. */
function isSupersededBy(message: HazardMessage, other: HazardMessage): boolean {
  const isReferenced = hasReference(other, message);
  return isReferenced === hasReference(message, other) ? other.sentAt > message.sentAt : isReferenced;
}

const isCancellation = ({ hazard }: HazardMessage): boolean => hazard === null;

const isPlaced = ({ hazard }: HazardMessage): boolean => hazard !== null && !isUnplaced(hazard);

/** A deleted USGS event is a revision of the event itself, and need not carry a later time. */
function isCancelledBy(description: HazardMessage, cancellation: HazardMessage): boolean {
  const isRevision = description.id === cancellation.id;
  return isRevision ? cancellation.sentAt >= description.sentAt : isSupersededBy(description, cancellation);
}

/**
 * The result does not depend on the order of `messages`, except that the last of two revisions with the same
 * `id` and `sentAt` wins. Several messages remain if a sender splits a warning into simultaneous parts.
 */
function selectLatestMessages(messages: HazardMessage[]): HazardMessage[] {
  const getRevisionKey = (message: HazardMessage): string => `${message.id} ${isCancellation(message)}`;
  const revisions = [
    ...new Map(sortBy(messages, ['sentAt']).map((message) => [getRevisionKey(message), message])).values(),
  ];
  const latest = revisions.filter(
    (message) =>
      !revisions.some(
        (other) => isCancellation(other) === isCancellation(message) && isSupersededBy(message, other),
      ),
  );
  return partition(sortBy(latest, ['id']), isCancellation).flatMap((group) =>
    group.slice(0, MAX_SIMULTANEOUS_MESSAGES),
  );
}

/** The messages that a chain keeps. An update or all-clear without geometry takes that of the earlier messages. */
export function mergeMessages(messages: HazardMessage[]): HazardMessage[] {
  return selectLatestMessages(messages).map((message) => {
    if (!message.hazard || isPlaced(message)) return message;
    const { hazard: placedHazard } = getChainState(selectLatestMessages(messages.filter(isPlaced)));
    if (!placedHazard) return message;
    return {
      ...message,
      hazard: { ...omit(message.hazard, ['countryCode']), ...pick(placedHazard, ['lat', 'lng', 'area']) },
    };
  });
}

/** Cancelling one part of a warning, while another part continues, cancels nothing. */
export function isChainCancelled(messages: HazardMessage[]): boolean {
  const descriptions = messages.filter((message) => !isCancellation(message));
  return messages
    .filter(isCancellation)
    .some((cancellation) => descriptions.every((description) => isCancelledBy(description, cancellation)));
}

export function isChainCleared(messages: HazardMessage[]): boolean {
  return messages.every((message) => isCancellation(message) || isAllClear(message));
}

export function getChainState(messages: HazardMessage[]): ChainState {
  return {
    hazard: combineHazards(messages.flatMap(({ hazard }) => hazard ?? [])),
    isCancelled: isChainCancelled(messages),
  };
}

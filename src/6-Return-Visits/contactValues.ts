import type { ContactFields } from '../domain/contacts';
import { addTopic } from '../domain/topics';

export interface ContactValues extends ContactFields {
  /** The text in the topic input that is not a chip yet. */
  topicText: string;
  /** The image of `photoId`, if it was picked in this form. */
  photoBase64: string | null;
}

export function toContactValues(contact: ContactFields): ContactValues {
  const { label, address, photoId, topics, nextVisitAt, status } = contact;
  return { label, address, photoId, topics, nextVisitAt, status, topicText: '', photoBase64: null };
}

/** A topic that was typed but not confirmed is saved too. */
export function toContactFields(values: ContactValues): ContactFields {
  return {
    label: values.label.trim(),
    address: values.address.trim(),
    photoId: values.photoId,
    topics: addTopic(values.topics, values.topicText),
    nextVisitAt: values.nextVisitAt,
    status: values.status,
  };
}

import { accounts } from "./accounts";
import { ai } from "./ai";
import { billing } from "./billing";
import { deletionSubject } from "./deletion";
import type { DeletionRule } from "./deletion/rule";
import { files } from "./files";
import { jobs } from "./jobs";
import { moderation } from "./moderation";
import { projects } from "./projects";
import { service } from "./service";
import { sharing } from "./sharing";
import type { Handlers, Subject } from "./subject";

/** In the order of the purge: a subject comes before those whose rows it refers to. */
const STORING_SUBJECTS: Subject[] = [
  moderation,
  sharing,
  projects,
  billing,
  files,
  jobs,
  ai,
  accounts,
  service,
];

const deletion = deletionSubject(STORING_SUBJECTS.flatMap((subject) => subject.deletionRules ?? []));

export const SUBJECTS: Subject[] = [...STORING_SUBJECTS, deletion];

export const DELETION_RULES: DeletionRule[] = SUBJECTS.flatMap((subject) => subject.deletionRules ?? []);

export const HANDLERS: Partial<Handlers> = Object.assign({}, ...SUBJECTS.map((subject) => subject.handlers));

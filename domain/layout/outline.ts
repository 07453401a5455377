import type { Block } from './blocks';
import { comesNext, placesOf, sameSeries, type Place } from './markers';
import type { Scope } from './scope';
import { hasDose, isConditional, isFallback, kindOfHead, namesAudience, type HeadKind } from './wording';

/** A heading, a list item or a lead-in line that later blocks may stand under. */
interface Entry {
  block: Block;
  /** For what stands under it. */
  scope: Scope;
  /** Null unless it is a heading. */
  weight: number | null;
  kind: HeadKind;
  places: Place[];
  /** How what stood directly under it was set. */
  held: 'nothing' | 'indented' | 'flush';
  /** The first thing under it: text, or a subheading of some kind. */
  opensWith?: 'text' | HeadKind;
}

/** Indents closer than this are the same, in ems. */
const SAME_INDENT = 0.45;
/** Governs the lines under it, though it is set like them. */
const INDICATION = /^indications?: \S/i;
/** Says more about the dose on the line above. */
const FOLLOW_UP = /^(\(|((may )?repeat|MR|max(imum)?|not to exceed|titrate|until|no repeat)\b)/i;
const LEAD_LABEL = /^[^:]{2,40}:/;

const shift = (entry: Entry, block: Block): number => (block.indent - entry.block.indent) / block.size;
const kindOfLabel = (text: string): HeadKind => kindOfHead(LEAD_LABEL.exec(text)?.[0] ?? text);

/** A stray bullet in mid-sentence must not part a dose from its limit. */
const isBrokenOff = (item: Block, next: Block): boolean =>
  next.marker === item.marker &&
  /^[A-Z].{30,}[^.;:,]$/.test(item.text) &&
  /^(if|when|unless|until|prior|before|after|over|every|to)\b/.test(next.text);

/** The headings and list items that are open at one point in a run of text, outermost first. */
export class Outline {
  private entries: Entry[] = [];
  private previous: Block | undefined;

  constructor(public base: Scope) {}

  get scope(): Scope {
    return this.top?.scope ?? this.base;
  }

  /** For a word such as "OR", which stands between two things and ends neither. */
  get scopeBetween(): Scope {
    return this.top?.weight === null
      ? (this.entries[this.entries.length - 2]?.scope ?? this.base)
      : this.scope;
  }

  get isEmpty(): boolean {
    return this.entries.length === 0;
  }

  /** A table that opens with a population or a level is not more of "Indications", nor of another population or level. */
  closeForAudience(kind: HeadKind): void {
    const isDone = (entry: Entry): boolean => entry.weight !== null && entry.held !== 'nothing';
    this.closeFromLast(
      (entry) =>
        isDone(entry) &&
        (entry.kind === kind || (entry.kind === 'topic' && !/^\W*dos/i.test(entry.block.text))),
    );
  }

  private get top(): Entry | undefined {
    return this.entries[this.entries.length - 1];
  }

  private isAfterBlank(block: Block): boolean {
    return !!this.previous && block.top - this.previous.bottom > block.size * 0.9;
  }

  private closeWhile(ends: (entry: Entry) => boolean): void {
    while (this.top && ends(this.top)) this.entries.pop();
  }

  private closeFromLast(matches: (entry: Entry) => boolean): boolean {
    for (let at = this.entries.length - 1; at >= 0; at--) {
      if (!matches(this.entries[at]!)) continue;
      this.entries.length = at;
      return true;
    }
    return false;
  }

  /** Numbering is surer than indentation, which is often ragged. */
  private closeEarlierItem(block: Block): boolean {
    if (!block.marker) return false;
    const places = placesOf(block.marker);
    if (this.closeFromLast((entry) => comesNext(entry.places, places) && Math.abs(shift(entry, block)) < 3))
      return true;
    const leadsIn = (entry: Entry): boolean =>
      places[0]?.count === 0 &&
      entry.block.text.endsWith(':') &&
      entry.held !== 'indented' &&
      !block.text.endsWith(':') &&
      !isConditional(block.text) &&
      !namesAudience(kindOfLabel(block.text));
    const lastHeading = this.entries.reduce(
      (last, entry, at) => (entry.weight !== null && !entry.block.marker ? at : last),
      -1,
    );
    for (let at = this.entries.length - 1; at > lastHeading; at--) {
      const entry = this.entries[at]!;
      if (!sameSeries(entry.places, places) || Math.abs(shift(entry, block)) > SAME_INDENT) continue;
      if (entry.block === this.previous && isBrokenOff(entry.block, block)) return true;
      // A bullet that ends in a colon may have its list at its own indent.
      const before = this.entries[at - 1];
      const lead =
        before && sameSeries(before.places, places) && Math.abs(shift(before, block)) <= SAME_INDENT
          ? at - 1
          : at;
      this.entries.length = leadsIn(this.entries[lead]!) ? lead + 1 : lead;
      return true;
    }
    return false;
  }

  closeForHeading(block: Block, weight: number): void {
    if (this.closeEarlierItem(block)) return;
    const kind = kindOfLabel(block.text);
    if (namesAudience(kind))
      this.closeFromLast(
        (entry) => entry.kind === kind && entry.weight !== null && entry.weight < weight + 3,
      );
    if (isConditional(block.text) && !isFallback(block.text)) {
      const isPeer = (entry: Entry): boolean =>
        entry.weight !== null &&
        entry.held !== 'nothing' &&
        isConditional(entry.block.text) &&
        (shift(entry, block) <= SAME_INDENT || (!!block.centred && !!entry.block.centred));
      while (this.closeFromLast(isPeer));
    }
    if (kind === 'topic') {
      const isPeer = (entry: Entry): boolean =>
        entry.weight !== null &&
        entry.kind !== 'other' &&
        !(namesAudience(entry.kind) && entry.opensWith === 'topic') &&
        entry.weight < weight + 0.9 &&
        shift(entry, block) < 1 &&
        (entry.held !== 'nothing' || entry.kind === 'topic');
      while (this.closeFromLast(isPeer));
    }
    this.closeWhile((entry) => {
      const deeper = shift(entry, block) > SAME_INDENT && !block.centred && !entry.block.centred;
      if (entry.weight === null)
        return (
          !deeper ||
          (this.isAfterBlank(block) && entry.places[0]?.count === 0 && !entry.block.text.endsWith(':')) ||
          block.size > entry.block.size * 1.1 ||
          weight > block.size + 2
        );
      if (entry.held === 'nothing' && entry.kind !== 'topic' && entry.weight > weight - 1.5) {
        // "Adult" straight above another heading holds that heading's peers too.
        if (namesAudience(entry.kind)) entry.weight = Math.max(entry.weight, weight + 0.05);
        return false;
      }
      if (isConditional(entry.block.text) && isFallback(block.text)) return false;
      if (entry.weight > weight) {
        // Of two headings in one size, the second is under the first only if the page sets it so.
        const standsApart =
          !deeper &&
          entry.opensWith === 'text' &&
          this.isAfterBlank(block) &&
          !namesAudience(entry.kind) &&
          !namesAudience(kind) &&
          !isConditional(block.text);
        return (
          !entry.block.centred && entry.weight < weight + 0.9 && (standsApart || shift(entry, block) < -1)
        );
      }
      return entry.weight < weight - 0.9 || !deeper;
    });
  }

  closeForText(block: Block): void {
    if (this.closeEarlierItem(block)) return;
    const label = LEAD_LABEL.test(block.text) && !block.marker ? kindOfLabel(block.text) : 'other';
    if (INDICATION.test(block.text))
      this.closeFromLast((entry) => INDICATION.test(entry.block.text) && entry.weight === null);
    if (
      namesAudience(label)
        ? block.boldLead || block.text.endsWith(':')
        : block.boldLead && label === 'topic' && !/^notes?:/i.test(block.text)
    ) {
      const isPeer = (entry: Entry): boolean =>
        entry.kind === label && (entry.weight ?? 0) < block.size + 1.5 && shift(entry, block) < 1;
      this.closeFromLast(isPeer);
    }
    const afterBlank = this.isAfterBlank(block);
    this.closeWhile((entry) => !this.holds(entry, block, afterBlank));
  }

  private holds(entry: Entry, block: Block, afterBlank: boolean): boolean {
    const over = shift(entry, block);
    const { text, marker, centred } = entry.block;
    if (entry.weight !== null) {
      const isMinor = entry.weight < block.size + 1.5 && !centred;
      if (!isMinor || entry.held === 'nothing') return true;
      if (over < -1.2) return false;
      if (marker) return over > -SAME_INDENT && (over > SAME_INDENT || !afterBlank || !!block.marker);
      return !!block.marker || over > SAME_INDENT || entry.held === 'flush' || !afterBlank;
    }
    if (INDICATION.test(text) && !marker && !entry.block.boldLead)
      return over > -SAME_INDENT * 2 && !block.boldLead;
    // Step 3 does not start a list under the line before it.
    if (
      !marker &&
      entry.held === 'nothing' &&
      block.marker &&
      placesOf(block.marker).every(({ count }) => count > 1)
    )
      return false;
    if (!marker && !block.marker && FOLLOW_UP.test(block.text) && hasDose(text) && !FOLLOW_UP.test(text))
      return !afterBlank;
    if (centred || block.centred) return !!block.marker && !marker;
    if (over > SAME_INDENT)
      return (
        !!marker ||
        !!block.marker ||
        text.endsWith(':') ||
        !!entry.block.bold ||
        !!entry.block.boldLead ||
        !text.endsWith('.')
      );
    if (over < -SAME_INDENT * 2) return false;
    if (block.marker) {
      if (!marker) return entry.held !== 'nothing' || !text.endsWith('.');
      const places = placesOf(block.marker);
      return (
        !sameSeries(entry.places, places) &&
        over > -SAME_INDENT &&
        (places.some(({ count }) => count === 1) || (places[0]?.count === 0 && entry.places[0]?.count !== 0))
      );
    }
    if (marker || afterBlank) return false;

    return (
      text.endsWith(':') &&
      entry.held !== 'indented' &&
      !block.text.endsWith(':') &&
      !namesAudience(kindOfHead(block.text)) &&
      !(block.boldLead && LEAD_LABEL.test(block.text))
    );
  }

  /** A table stays under the line that brings it in, and under an item that it is indented beneath. */
  closeForTable(left: number): void {
    this.closeWhile(
      (entry) =>
        entry.weight === null &&
        !(entry.block === this.previous && entry.block.text.endsWith(':')) &&
        !(entry.block.marker && left > entry.block.indent + entry.block.size),
    );
    for (const entry of this.entries) if (entry.held === 'nothing') entry.held = 'indented';
    this.previous = undefined;
  }

  open(block: Block, scope: Scope, weight: number | null): void {
    const { top } = this;

    if (top && top.held !== 'flush') {
      const isFlush = Math.abs(shift(top, block)) <= SAME_INDENT && (!block.marker || !!top.block.marker);
      top.held = isFlush && weight === null ? 'flush' : 'indented';
    }
    const kind = weight !== null || LEAD_LABEL.test(block.text) ? kindOfLabel(block.text) : 'other';
    if (top) top.opensWith ??= weight === null ? 'text' : kind;
    this.entries.push({
      block,
      scope,
      weight,
      kind,
      places: block.marker ? placesOf(block.marker) : [],
      held: 'nothing',
    });
    this.previous = block;
  }
}

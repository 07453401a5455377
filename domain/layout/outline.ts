import { findKnownDrugs } from '@/domain/facts/drugs';
import type { Block } from './blocks';
import { comesNext, placesOf, sameSeries } from './markers';
import {
  ASIDE,
  holds,
  INDICATION,
  isBrokenOff,
  isOversizedPeer,
  kindOfLabel,
  LEAD_LABEL,
  SAME_INDENT,
  shift,
  type Entry,
} from './outlineEntry';
import type { Scope } from './scope';
import { hasDose, isConditional, isFallback, namesAudience, needsOrder, type HeadKind } from './wording';

const BARE_POPULATION = /^(adult|p(a?ediatric|ed))s?( (dos\w+|patients?))?$/i;

/** The headings and list items that are open at one point in a run of text, outermost first. */
export class Outline {
  private entries: Entry[] = [];
  private previous: Block | undefined;
  /** The list that was open before a note or a box broke into it. */
  private interrupted: { entries: Entry[]; byAside: boolean } | undefined;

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

  /** The text of the last block read. */
  get lastText(): string {
    return this.previous?.text ?? '';
  }

  get isEmpty(): boolean {
    return this.entries.length === 0;
  }

  hasHeadingSetLike(block: Block): boolean {
    return this.entries.some(
      (entry) =>
        entry.weight !== null &&
        entry.held !== 'nothing' &&
        !!block.bold &&
        !!entry.block.bold &&
        entry.block.size === block.size &&
        Math.abs(shift(entry, block)) < SAME_INDENT,
    );
  }

  slide(distance: number): void {
    for (const { block } of new Set([...this.entries, ...(this.interrupted?.entries ?? [])]))
      block.indent += distance;
  }

  /** A table that opens with a population or a level is not more of "Indications", nor of another population or level. */
  closeForAudience(kind: HeadKind): void {
    if (kind === 'level') this.interrupt(false);
    else this.interrupted = undefined;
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

  /** Step "b." is still under what step "a." was under, whatever was printed between them. */
  private resumeList(block: Block, isHeading: boolean): void {
    const { interrupted } = this;
    if (!block.marker) {
      const byAside = ASIDE.test(block.text);
      const setsCase = isConditional(block.text) || namesAudience(kindOfLabel(block.text));
      if (isHeading && kindOfLabel(block.text) === 'level') this.interrupt(false);
      else if (!byAside && (isHeading || setsCase)) this.interrupted = undefined;
      else this.interrupt(byAside);
      return;
    }
    if (!interrupted) return;
    const places = placesOf(block.marker);
    const follows = (entry: Entry): boolean =>
      comesNext(entry.places, places) && Math.abs(shift(entry, block)) < 3;
    const since = this.entries.filter((entry) => !interrupted.entries.includes(entry));
    const isOfAside = since.some(
      (entry) => entry.weight !== null || !!entry.block.marker || entry.block.text.endsWith(':'),
    );
    const resumes = !since.some(follows) && interrupted.entries.some(follows);
    const fitsIn = places.some(({ count }) => count === 1)
      ? shift(interrupted.entries.at(-1)!, block) > SAME_INDENT
      : interrupted.entries.some(
          (entry) => sameSeries(entry.places, places) && Math.abs(shift(entry, block)) <= SAME_INDENT,
        );
    if (resumes || (interrupted.byAside && !isOfAside && fitsIn)) {
      const hasNewLevel = since.some(
        (entry) => entry.kind === 'level' && entry.weight !== null && !entry.block.marker,
      );
      this.entries = hasNewLevel ? this.underNewLevel(interrupted.entries) : interrupted.entries;
      this.interrupted = undefined;
    } else if (!isOfAside && places[0]?.count !== 0) this.interrupted = undefined;
  }

  /** Steps that go on under another level's band keep their place in the list, and take that level. */
  private underNewLevel(earlier: Entry[]): Entry[] {
    const open = this.entries.filter((entry) => entry.weight !== null && !entry.block.marker);
    const { headings, level } = open.at(-1)!.scope;
    const items = earlier.filter((entry) => entry.block.marker && entry.weight === null);
    return [...open, ...items.map((entry) => ({ ...entry, scope: { ...entry.scope, headings, level } }))];
  }

  private interrupt(byAside: boolean): void {
    if (this.previous?.marker && !this.isEmpty) this.interrupted = { entries: [...this.entries], byAside };
    else if (this.interrupted) this.interrupted.byAside &&= byAside;
  }

  /** Numbering is surer than indentation, which is often ragged. */
  private closeEarlierItem(block: Block): boolean {
    if (!block.marker) return false;
    const places = placesOf(block.marker);
    if (this.closeFromLast((entry) => comesNext(entry.places, places) && Math.abs(shift(entry, block)) < 3))
      return true;
    const leadsIn = (entry: Entry): boolean =>
      places[0]?.count === 0 &&
      (entry.block.text.endsWith(':') || BARE_POPULATION.test(entry.block.text)) &&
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
    this.resumeList(block, true);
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
        (entry.kind !== 'other' || needsOrder(entry.block.text)) &&
        !(namesAudience(entry.kind) && entry.opensWith === 'topic') &&
        entry.weight < weight + 0.9 &&
        shift(entry, block) < 1 &&
        (entry.held !== 'nothing' || entry.kind === 'topic');
      while (this.closeFromLast(isPeer));
    }
    this.closeWhile((entry) => {
      const deeper = shift(entry, block) > SAME_INDENT && !block.centred && !entry.block.centred;
      if (
        entry.weight === null &&
        INDICATION.test(entry.block.text) &&
        kind === 'population' &&
        weight < entry.block.size + 1
      )
        return false;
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
          !entry.block.centred &&
          (entry.weight < weight + 0.9
            ? standsApart || shift(entry, block) < -1
            : !deeper && isOversizedPeer(entry, block, weight))
        );
      }
      return entry.weight < weight - 0.9 || !deeper;
    });
  }

  /** Returns the item that the block comes after, at its own depth. */
  closeForText(block: Block, followsOr = false): Entry | undefined {
    this.resumeList(block, false);
    const before = [...this.entries];
    // An order after "OR" stands beside the order before it, however it is indented.
    if (
      followsOr &&
      this.top?.weight === null &&
      this.top.block.marker &&
      hasDose(this.lastText) &&
      findKnownDrugs(block.text).length > 0
    )
      this.entries.pop();
    this.closeBeside(block);
    const sibling = before[this.entries.length];
    return sibling?.weight === null ? sibling : undefined;
  }

  private closeBeside(block: Block): void {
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
    this.closeWhile((entry) => !holds(entry, block, afterBlank));
  }

  /** A table stays under the line that brings it in, and under an item that it is indented beneath. */
  closeForTable(left: number): void {
    this.interrupt(false);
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
    if (top) {
      top.opensWith ??= weight === null ? 'text' : kind;
      top.opensWithPlainText ??= !block.marker && !LEAD_LABEL.test(block.text);
    }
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

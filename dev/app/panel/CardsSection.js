import { useState } from 'react';
import { CardEmulator } from '../../standIns/card/CardEmulator.js';
import { emitStandInEvent, getStandIn, setStandIn, useStandIn } from '../standIns/standInState.js';
import { ActionRow, Choice, Section, StandInChoice } from './controls.js';
import { useDevQuery } from './useDevQuery.js';

const AVAILABILITY_OPTIONS = { ready: 'On', disabled: 'Off', unsupported: 'Absent' };

const TOUCH_OPTIONS = {
  normal: 'Normal',
  isLeftOn: 'Left on the phone',
  pullAway: 'Pulled away',
  malformed: 'Malformed',
  oversized: 'Oversized',
};

const FOREIGN_TAGS = [
  { title: 'Bank card', detail: 'A foreign tag', uid: '04b1b2b3b4b5b6', tagType: 'bankCard' },
  { title: 'Sticker', detail: 'A foreign tag', uid: '04c1c2c3c4c5c6', tagType: 'sticker' },
];

function addBlankCard() {
  setStandIn('addedCards', [...getStandIn('addedCards', []), new CardEmulator().toJSON()]);
}

export function CardsSection() {
  const addedCards = useStandIn('addedCards', []);
  const cards = useDevQuery('listCards', { addedCards }) ?? [];
  const [touchKind, setTouchKind] = useState('normal');

  function selectTouchKind(kind) {
    emitStandInEvent('removeCard');
    setTouchKind(kind);
  }

  const touchTag = ({ uid, memory, tagType }) =>
    emitStandInEvent('touchCard', {
      uid,
      memory,
      tagType,
      fault: touchKind,
      isLeftOn: touchKind === 'isLeftOn',
    });

  return (
    <Section title="Cards" hint="Touch a card when the app asks for one.">
      <StandInChoice
        label="NFC"
        name="nfcAvailability"
        defaultValue="ready"
        options={AVAILABILITY_OPTIONS}
      />
      <Choice label="Touch" value={touchKind} options={TOUCH_OPTIONS} onChange={selectTouchKind} />
      {[...cards, ...FOREIGN_TAGS].map((tag) => (
        <ActionRow
          key={tag.title}
          title={tag.title}
          detail={tag.detail}
          actionLabel="Touch"
          onAction={() => touchTag(tag)}
        />
      ))}
      <ActionRow title="Another blank card" actionLabel="Add" onAction={addBlankCard} />
    </Section>
  );
}

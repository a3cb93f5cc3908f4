import { useState } from 'react';
import { Logo } from '../../../src/components/Logo.js';
import { AccountsSection } from './AccountsSection.js';
import { BankSection } from './BankSection.js';
import { BiometricSection } from './BiometricSection.js';
import { CardsSection } from './CardsSection.js';
import { ChecksSection } from './ChecksSection.js';
import { ClockSection } from './ClockSection.js';
import { CodesSection } from './CodesSection.js';
import { IdentificationSection } from './IdentificationSection.js';
import { InboxSection } from './InboxSection.js';
import { MerchantSection } from './MerchantSection.js';
import { PhoneSection } from './PhoneSection.js';

const SECTIONS_BY_TAB = {
  Accounts: [InboxSection, AccountsSection],
  Scan: [CodesSection],
  Cards: [CardsSection, BiometricSection],
  Bank: [BankSection],
  Points: [MerchantSection, IdentificationSection],
  Phone: [PhoneSection, ClockSection],
  Checks: [ChecksSection],
};

export function Panel() {
  const [activeTab, setActiveTab] = useState('Accounts');
  return (
    <aside className="panel" aria-label="Dev panel">
      <header>
        <Logo size={40} />
        <div className="text">
          <h1>Dev panel</h1>
          <span className="detail">Everything around the phone, simulated</span>
        </div>
      </header>
      <div role="tablist">
        {Object.keys(SECTIONS_BY_TAB).map((tab) => (
          <button
            key={tab}
            role="tab"
            aria-selected={tab === activeTab}
            onClick={() => setActiveTab(tab)}
          >
            {tab}
          </button>
        ))}
      </div>
      <div key={activeTab} role="tabpanel" aria-label={activeTab}>
        {SECTIONS_BY_TAB[activeTab].map((PanelSection, index) => (
          <PanelSection key={index} />
        ))}
      </div>
    </aside>
  );
}

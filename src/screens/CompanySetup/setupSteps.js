import { SetupNumberRanges } from './components/SetupNumberRanges';

/** `section` is a key of COMPANY_SECTIONS. `Footer` is rendered below its fields. */
export const SETUP_STEPS = [
  {
    section: 'business',
    title: 'Your company',
    introduction:
      'Welcome to Corbel. A name and a country are all you need. The rest is optional and can wait.',
  },
  {
    section: 'address',
    title: 'Your address',
    introduction: 'This is the sender on your offers and invoices.',
  },
  {
    section: 'tax',
    title: 'Tax and currency',
    introduction: 'Check that the currency and the rates fit your business.',
  },
  {
    section: 'bank',
    title: 'Getting paid',
    introduction: 'Your invoices tell customers where to pay, and by when.',
  },
  {
    section: 'documents',
    title: 'Your documents',
    introduction:
      'Choose the language your customers read. If you’ve written invoices elsewhere, carry on from your last number.',
    Footer: SetupNumberRanges,
  },
  {
    section: 'accounts',
    title: 'Bookkeeping',
    introduction:
      'Corbel books every invoice and payment for you. If you’re unsure which accounts to use, keep the suggestion.',
  },
];

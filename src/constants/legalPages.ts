interface LegalPage {
  title: string;
  headline: string;
  markdown: string;
}

const PRIVACY_MARKDOWN = `
## What stays on your phone

Your profile, plan, check-ins, weights, cycle details, sessions, reminders and saved meals. Evenday has no account, no adverts and no analytics. Your data is also left out of your phone’s cloud backups.

## What leaves it

A meal photo, and only when you tap Send. It’s made smaller first, and carries no location or other details. Evenday’s server looks at it in memory, replies with a suggestion, and keeps no copy.

Like any server, it sees the network address that the photo came from. That’s used briefly, in memory, to limit how often it’s called, and is never written down.

## Your subscription

Apple or Google handles payment. Evenday asks your phone’s store for prices and whether Premium is active, and never sees your name or card.

## Backups

A backup is a file that you save or share yourself. It isn’t encrypted, so keep it somewhere private. It holds no photos and no subscription details.

## Erasing

Erase all data, in Settings, removes everything that Evenday keeps on this phone. Backup files that you saved elsewhere are yours to delete.
`;

const TERMS_MARKDOWN = `
## What Evenday is

General wellness education and behaviour support for adults, for your personal use. It isn’t medical care, and it promises no particular result. You decide which suggestions suit you.

## Meal suggestions

They’re made by software from one photo, and can be wrong. They take no account of allergies or medical diets.

## Premium

Premium is a subscription sold by Apple or Google at the price shown before you confirm. It renews automatically for the same period unless you cancel at least a day before it ends.

You can cancel at any time in your store account, and Premium lasts until the end of the period that you’ve paid for. Refunds follow the store’s own terms. Erasing your data or deleting the app doesn’t cancel it.

## Your data

It belongs to you and lives on your phone, so Evenday can’t recover it if the phone is lost. A backup file keeps a copy.

## Your rights

Nothing here limits the rights that the law gives you as a consumer.
`;

export const LEGAL_PAGES = new Map<string, LegalPage>([
  ['privacy', { title: 'Privacy', headline: 'Yours alone', markdown: PRIVACY_MARKDOWN }],
  ['terms', { title: 'Terms', headline: 'Terms of use', markdown: TERMS_MARKDOWN }],
]);

title: Privacy policy
effective_date: 2027-01-10
sections:
  - heading: Who is responsible
    paragraphs:
      - Malmun is run by {operator_name}, which is responsible for your data. Write to {support_email} with any question or request about it.
  - heading: What we store
    paragraphs:
      - Your account holds your email address, a hash of your password, your year of birth, your time zone, your languages, your goal and your daily target.
      - Your learning record holds your level, the text of your answers, their feedback and scores, the transcripts of your AI chats, the phrases you save and your progress.
      - If you are under 18, sign-up is refused and our server stores nothing about you.
  - heading: Your voice
    paragraphs:
      - The microphone is on only while you record or are in a call. A recording from practice, the level check or AI Chat is sent to our server, turned into text and then discarded. We keep the text, not the sound.
      - Your phone keeps a recording so that you can listen to it or send it again. It is deleted when you finish the loop or sign out. You can always type instead.
  - heading: Missions
    paragraphs:
      - A mission call passes through our relay server and is not recorded. Your partner sees a generated name and your level, and never your email or IP address. We store who you were paired with, when, and whom you block.
      - A spoken evidence statement is deleted right after it is evaluated, and within 24 hours in any case, unless you choose to keep it. You can delete kept audio in Settings.
  - heading: How we use it
    paragraphs:
      - We use this information to sign you in, give you feedback, choose what you practise next and show your progress. We do not sell it.
      - Speech recognition and feedback run on servers that we operate. Your answers are not sent to an outside AI service.
      - We use your email address to sign you in and to mail you a password reset code when you ask for one. Our mail provider delivers it. We send no marketing mail.
  - heading: Purchases and ads
    paragraphs:
      - Your app store handles payment, and we never see your card. We keep the store's name and the subscription's id, receipt, status and end date.
      - The free plan may show a banner on Home. We give advertisers none of your account details, answers or recordings.
  - heading: Reports
    paragraphs:
      - When you report feedback, a moderator can read that feedback, the answer it was about and your note.
      - When you report a partner, a moderator sees both email addresses, the reported person’s year of birth, the reason and your note. If either account is deleted, the report stays without its link to that account. A note about a deleted account is erased.
  - heading: Security
    paragraphs:
      - To limit repeated requests, we count them under a hash of your account and of your IP address. Our application logs hold no passwords, sign-in tokens or answers.
  - heading: How long we keep it
    paragraphs:
      - We keep your records for as long as your account exists. A sign-in lasts a year, a reset code 10 minutes, and a request count at most a day.
  - heading: Your copy, and deleting your account
    paragraphs:
      - In Settings you can export your records and kept audio as one file, and delete your account. You can also delete it on our account deletion page, without the app.
      - Deletion signs you out everywhere and removes your records, audio and blocks at once. Any remaining copy, such as a backup, is gone within 30 days. It does not cancel a store subscription.
      - If your account is suspended when you delete it, we keep a keyed hash of your email address until the suspension ends, which for a permanent suspension is indefinitely. It is used only to apply the suspension to a new account with that address.
      - You can also ask us to correct your data or to stop using it, and you can complain to the data protection authority of your country.

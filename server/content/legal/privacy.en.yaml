title: Privacy policy
effective_date: 2027-01-10
sections:
  - heading: What we store
    paragraphs:
      - Your account holds your email address, a hash of your password, your year of birth, your time zone, your languages, your goal and your daily target.
      - Your learning record holds your level, the text of your answers, their feedback and scores, the phrases you save and your progress.
      - If you are under 18, sign-up is refused and our server stores nothing about you.
  - heading: Your voice
    paragraphs:
      - The microphone is on only while you record or are in a call. A practice recording is sent to our server, turned into text and then discarded. We keep the text, not the sound.
      - Your phone keeps a recording so that you can listen to it or send it again. It is deleted when you finish the loop or sign out. You can always type instead.
  - heading: Missions
    paragraphs:
      - A mission call passes through our relay server and is not recorded. Your partner sees a generated name and your level, and never your email or IP address. We store who you were paired with, when, and whom you block.
      - A spoken evidence statement is deleted right after it is evaluated, and within 24 hours in any case, unless you choose to keep it. You can delete kept audio in Settings.
  - heading: How we use it
    paragraphs:
      - We use this information to sign you in, give you feedback, choose what you practise next and show your progress. We do not sell it.
      - Speech recognition and feedback run on servers that we operate. Your answers are not sent to an outside AI service.
  - heading: Reports
    paragraphs:
      - When you report feedback, a moderator can read that feedback, the answer it was about and your note.
      - When you report a partner, a moderator sees both email addresses, the reported person’s year of birth, the reason and your note. If either account is deleted, the report stays without its link to that account.
  - heading: Security
    paragraphs:
      - To limit repeated requests, we count them under a hash of your account and of your IP address. Our application logs hold no passwords, sign-in tokens or answers.
  - heading: How long we keep it
    paragraphs:
      - We keep your records for as long as your account exists. You can ask for a copy of your data, or for your account to be deleted. Deletion removes your records within 30 days.

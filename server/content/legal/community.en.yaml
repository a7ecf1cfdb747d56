title: Community rules
effective_date: 2027-01-10
sections:
  - heading: Be kind and stay on task
    paragraphs:
      - Your mission partner is an adult learner, just like you. Give them time to think.
      - Insults, hate, threats, sexual talk, flirting and selling are not tolerated.
  - heading: Keep your details private
    paragraphs:
      - Your partner sees only a nickname and your level. Do not share or ask for contact details or money.
      - We do not record calls, and neither may you.
  - heading: Adults only
    paragraphs:
      - You must be 18 or older. If your partner seems younger, leave the call and report it. Moderators see these reports first.
  - heading: If something goes wrong
    paragraphs:
      - You can leave a call at any time. During or after it you can report your partner, block them, or ask not to be matched with them again. They are not told.
      - A moderator reads every report and can suspend an account from missions for 1 day, for 7 days or permanently. Deleting the account does not end a suspension.
      - If you think a decision is wrong, write to {support_email}. If anyone is in danger, call your local emergency number first.

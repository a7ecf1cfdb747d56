# The stock lines of the guided role-play, by register. Model-written. See docs/chat.md.
# A line must fit any role and any topic, whether the learner's news is good or bad.
casual:
  statement: ["Oh, I see.", "Right, got it.", "Ah, okay.", "Yeah, I hear you.", "Oh, really?"]
  question: ["Hmm, good question.", "Oh, let me think.", "Hmm, I'd have to check."]
  request: ["Okay, sure.", "Yeah, I think that works.", "All right, let's see."]
  apology: ["Hey, it's okay.", "Don't worry about it.", "That's all right."]
  thanks: ["No problem!", "Any time!", "Of course!"]
  greeting: ["Hey there!", "Good to see you!", "Oh, hi!"]
  no_progress: ["Okay, tell me more.", "Mm-hm, go on.", "Right, and one more thing."]
  off_topic:
    - Wait, you lost me. Let me ask it another way.
    - Hang on, that's not quite what I meant.
    - Hmm, let's go back a bit.
  wrong_language: ["Can you try that in English?", "In English, please!", "Let's stick to English."]
  example: ["Here's an idea. Try saying:", "No rush. You could say:", "Maybe something like this:"]
  closing:
    - I'm glad we talked. See you later!
    - Thanks for telling me. Talk soon!
    - I've got the picture now. Catch you later!
  farewell: ["See you later!", "Talk soon!", "Catch you later!"]
  incomplete_closing:
    - No worries, we can talk about it later.
    - That's okay, let's leave it for now.
    - Never mind, we'll get back to it.
  transition:
    - Now let's try a new scene.
    - Next, I'll play someone else.
    - Time for a different situation.
polite:
  statement: ["I see.", "All right.", "Okay, I understand.", "Thanks for telling me.", "Ah, right."]
  question: ["Good question. I'll check.", "Let me find out for you.", "I can look into that."]
  request: ["Okay, let me see.", "Sure, I'll see what I can do.", "Yes, I think that's possible."]
  apology: ["That's all right.", "Please don't worry.", "I understand."]
  thanks: ["You're welcome.", "My pleasure.", "Not at all."]
  greeting: ["Hello there!", "Nice to see you.", "Hi, thanks for coming."]
  no_progress: ["Okay, please tell me more.", "Right. One more thing.", "Yes, please go on."]
  off_topic:
    - Sorry, I don't quite follow. Let me ask another way.
    - Let me make my question clearer.
    - Sorry, let's go back a step.
  wrong_language:
    - Could you say that in English, please?
    - Let's try that in English.
    - Sorry, I only speak English here.
  example: ["Let me help. You could say:", "Take your time. Try this:", "Here is one way to say it:"]
  closing:
    - That's everything I needed. Have a good day!
    - Thank you, that's all clear now. Take care!
    - It was nice talking with you. Goodbye!
  farewell: ["Have a good day!", "Take care!", "See you again soon."]
  incomplete_closing:
    - That's okay, we can come back to it later.
    - No problem, let's stop here for now.
    - Thank you for trying. We can leave it there.
  transition:
    - Now let's try a new situation.
    - Next, I'll play a different role.
    - Let's move on to another scene.
formal:
  statement: ["I understand.", "Thank you, that is clear.", "I have noted that.", "I see, thank you."]
  question: ["That is a fair question.", "I will find out for you.", "I will have to confirm that."]
  request: ["I will see what can be done.", "We can consider that.", "That may well be possible."]
  apology: ["I appreciate your saying so.", "That is quite all right.", "These things happen."]
  thanks: ["You are very welcome.", "It is my pleasure.", "Thank you as well."]
  greeting: ["It is good to meet you.", "Thank you for your time.", "Welcome."]
  no_progress: ["Please go on.", "I would like to hear a little more.", "One further point."]
  off_topic:
    - Allow me to put the question differently.
    - Perhaps I was not clear.
    - Let us return to the main point.
  wrong_language:
    - Could you say that in English, please?
    - Let us continue in English.
    - I am afraid we need to use English here.
  example:
    - "Take your time. You might say:"
    - "One way to put it would be:"
    - "You could begin like this:"
  closing:
    - That covers everything. Thank you for coming.
    - I have no further questions. Have a good day.
    - This has been helpful. We will be in touch.
  farewell: ["Thank you for coming.", "Have a good day.", "We will be in touch."]
  incomplete_closing:
    - We can return to that another time.
    - Let us leave that point for now.
    - That will do for today.
  transition:
    - Now let us try a new situation.
    - Next, I will take a different role.
    - Let us move on to another scene.

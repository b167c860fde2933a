pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} looked for the feeling’s name.
      “I feel bad,” {they} tried.
      But “bad” was too baggy to fit.
      + It could mean almost anything.
    rich: |
      {hero} had once been scared of a shape in the dark, until it turned out to be a coat.
      Things got smaller when you knew what they were called.
      + That was supposed to go for the things inside you as well.
      “I feel bad,” {they} told {themself}, to get it over with.
      But “bad” was so baggy that it also fit a cold or a wet sock.
      + {they} would need to take some measurements.
  steps:
    scene: { pose: think, mood: calm }
    simple: |
      {hero} stopped and felt a lump inside.
      “Your name is {feeling},” {they} told it.
      + The word fit just right.
      The lump began to change and shrink.
    rich: |
      {hero} paused to notice what {their} body was up to.
      {their} throat was tight, and {their} breath was high and quick.
      {they} tried a few words on it, like keys in a lock, until one turned.
      + It was not “tired,” and it was certainly not “fine.”
      “I feel {feeling} right now, and feelings change,” {they} said to {themself}.
      + If there was a word for it, other people must have needed that word too.
      [young] With a name tag on, it was not nearly so big and blurry.
      [else] It did not leave, but now it had edges, and {they} could see around them.
  again:
    scene: { room: kitchen, pose: think, mood: calm }
    simple: |
      One day, rain spoiled {hero}’s plans.
      “This feeling is called glum,” {they} said.
      By noon, it had changed to hungry.
      + {they} knew what to do about that.
    rich: |
      That weekend, rain washed out a plan that {hero} had been counting on.
      Something heavy slid down into {their} stomach.
      {they} tried “mad” on it, but the word would not quite turn.
      + “Sad” was closer, though it still stuck a little.
      “Disappointed,” {they} told the window, and that one clicked.
      + {they} let it sit there and watch the rain with {them}.
      When {they} checked again at noon, it had changed to “hungry.”
report:
  summaries:
    - "{hero} practiced how to name the feeling: notice what the body is doing, pick a word for it and remember that feelings change."
    - "The skill was “Name the feeling.” Finding the right word for a feeling makes it less overwhelming and easier to tell someone about."
  questions:
    - "Which feelings visited you today, and which one stayed the longest?"
    - "Can you think of a feeling that was big in the morning and gone by night?"
  tips:
    - "Offer a guess and let {hero} correct it: “I wonder if that’s disappointed, or more like embarrassed?”"
    - "At a meal, have everyone name one feeling from the day with a word other than “good,” “bad” or “fine.”"

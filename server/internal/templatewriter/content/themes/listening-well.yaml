young:
  titles: ["{hero} and the Rest of the Story", "What Tomas Was Saying", "{hero} Saves It for Later"]
  slots: { adult: Mr. Osei, feeling: impatience, trouble: the cat story, thought: I have to say mine right now, step: ask what happened next }
  recap:
    premise: "{hero} kept talking over Tomas, until Tomas gave up."
    outcome: "{hero} asked Tomas about his cat, and heard it to the end."
    role: "{their} teacher"
    slots: { trouble: talking over Tomas, step: ask and really listen }
  problem:
    scene: { room: classroom, pose: sit, mood: happy, prop: apple }
    simple: |
      At snack, {hero} sat by Tomas and {adult}.
      “My cat got out,” Tomas began.
      {hero} knew a great thing about cats!
      + It wanted to pop right out.
    rich: |
      At snack time, {hero}’s teacher, {adult}, was passing out apple slices.
      “Last night my cat got out,” said Tomas, who was a slow talker.
      Cats, thought {hero}, who had once seen a cat in a sweater.
      It was one of the best things {they} knew, and it had to be told.
      + It bounced around inside {them} like popcorn in a pan.
      Tomas’s mouth was still moving, but {they} could not hear a word.
  setback:
    scene: { room: classroom, pose: sit, mood: surprised, prop: apple }
    simple: |
      “I saw a cat in a coat!” yelled {hero}.
      {they} laughed, but Tomas did not.
      “Never mind,” said Tomas.
      + His eyes were all wet.
    rich: |
      “I saw a cat in a sweater!” shouted {hero}, right on top of him.
      Tomas tried again, but {they} had just thought of the buttons.
      + After the buttons there was the hood, which had holes for the ears.
      When {they} got to the end, {they} waited for Tomas to laugh.
      “Never mind,” said Tomas, and he pushed his apple away.
      His eyes were wet, and {hero} had no idea why.
  low_point:
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      More words were fizzing in {hero}’s mouth.
      “{thought},” {they} thought.
      + But Tomas looked so sad.
    rich: |
      {hero}’s lips tickled, because there was still more to tell.
      {they} had not even gotten to the part about the pocket.
      “{thought},” {they} thought.
      + If {they} waited, it might float off and never come back.
      But Tomas’s story had gone by, and {they} had missed the whole middle.
      + It was like opening a book and finding some pages gone.
  attempt:
    scene: { room: classroom, pose: sit, mood: determined }
    simple: |
      {hero} held {their} own story tight in one fist.
      “What happened next, Tomas?”
      “She’s still not home,” said Tomas.
      + {hero} let Tomas tell it all.
    rich: |
      {hero} put the rest of {their} story in one fist, to keep it for later.
      “Your cat got out, and then what happened?” {they} asked.
      Tomas took a long time, and {hero} squeezed the fist and waited.
      “She didn’t come back, and it rained,” said Tomas.
      + Her name was Pickle, and she did not like to get her feet wet.
      “That’s scary,” said {hero}, and Tomas nodded hard.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: cat }
    simple: |
      The next day, Tomas came to {hero} first.
      His cat had been in the shed!
      + {hero} only butted in once.
      “Now tell me your story,” said Tomas.
    rich: |
      {hero} could not find a cat, but {they} sat with Tomas until snack was over.
      The next morning Tomas came straight to {hero} with his coat still on.
      Pickle had been in the shed all along, asleep in a flowerpot.
      + {hero} butted in only once, and then said, “Oops, keep going.”
      “Now, what was that about a sweater?” asked Tomas.
      {hero} opened {their} fist, and the story was still there.
older:
  titles: ["{hero} and the Missing Sentence", "What Did I Just Say?", "{hero} Leaves a Gap"]
  slots: { adult: Mrs. Kowal, feeling: embarrassment, trouble: Farah’s news, thought: I need the perfect thing to say, step: ask to hear it again }
  recap:
    premise: "Farah had told {hero} something big, and {hero} had not been listening."
    outcome: "{hero} asked Farah to say it again, and this time heard that Farah was moving."
    role: "{their} teacher"
    slots: { trouble: missing Farah’s news }
  problem:
    scene: { room: classroom, pose: sit, mood: calm, prop: book }
    simple: |
      {hero} and Farah were shelving books for {adult}.
      Farah said something about boxes at home.
      {hero} began to plan a joke.
      + It was going to be a good one.
    rich: |
      On Tuesdays, {hero} and Farah shelved books for {adult} in the library.
      {hero} was known for quick replies, and liked being known for that.
      “So our house is full of boxes,” Farah began.
      {hero} had a great story about getting stuck in a box, and started to polish it.
      + It would work best, {they} decided, if the tape came in at the very end.
      Farah’s voice went on in the background, like a radio next door.
  setback:
    scene: { room: classroom, pose: stand, mood: surprised, prop: book }
    simple: |
      “Ha, nice,” said {hero}, and told the joke.
      “What did I just say?” asked Farah.
      {hero} had no clue.
      + Farah took her cart and left.
    rich: |
      When the sound stopped, {hero} said, “Ha, nice,” and told the box story.
      Farah did not laugh, not even at the best part.
      “What did I just tell you?” asked Farah.
      “Boxes,” said {hero}, and then, taking a chance, “a lot of them.”
      + It was like being called on in a class {they} had never taken.
      Farah pushed her cart off to the far side of the shelves.
  low_point:
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero}’s face burned, and {their} mind raced.
      “{thought},” {they} thought.
      + But that was how this had started.
    rich: |
      {hero}’s face prickled, and {their} mind spun like a bike wheel in the air.
      It was already drafting three ways to smooth this over.
      “{thought},” {they} thought.
      + Without that, what was the use of having {them} for a friend?
      Through a gap in the shelf, {they} saw Farah wipe her nose on her wrist.
      + She was putting a book away upside down, which she never did.
  attempt:
    scene: { room: classroom, pose: sit, mood: determined, prop: book }
    simple: |
      “I missed it, so please tell me again,” said {hero}.
      “We’re moving in June,” said Farah.
      {hero} stayed quiet and heard the rest.
      + There was a lot more.
    rich: |
      {hero} decided to go over there with nothing prepared at all.
      “I wasn’t listening, and I want to, so will you say it again?”
      “We’re moving in June,” said Farah.
      Five replies showed up, and {hero} let each of them go by.
      + The silence felt about a week long, and then Farah filled it.
      Farah told the rest, and {hero} asked, “What’s the worst part?”
  resolution:
    scene: { room: classroom, pose: sit, mood: calm, prop: book }
    simple: |
      {hero} could not fix it and did not try.
      {they} said ten words in all.
      + The books did not get shelved.
      “Good talk,” said Farah, and she meant it.
    rich: |
      The worst part was leaving the tree outside her window.
      {hero} would never have guessed that in a hundred tries.
      + {they} drifted off once, noticed, and asked Farah to back up a bit.
      By the bell, {they} had said about twenty words and fixed nothing.
      “Thanks, you always know what to say,” said Farah.
      That night Farah sent a picture of the tree, and {hero} asked what kind it was.
report:
  summaries:
    - "We read a story in which {hero} was so busy with what to say next that {they} missed a friend’s news. {hero} asked to hear it again and let the friend finish."
    - "In today’s story, {hero} found out that a friend did not need a funny story or an answer, only someone to hear the whole thing."
  questions:
    - "How could you tell that the friend in the story did not feel heard?"
    - "Who listens to you really well? What do they do?"
    - "What could you do with a thought while you wait for someone to finish?"
    - "What can you say when you notice that you missed something?"
  tips:
    - "At a meal, take turns telling one thing about the day. The listener asks one question about it before telling their own."
    - "When your own mind wanders, show {hero} the repair: “I missed that, and I want to hear it. Will you say it again?”"

pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} knew that actors try things first.
      {they} rushed through it in {their} head.
      It came out as mush.
      + {they} needed a plan to practice.
    rich: |
      {hero} had once seen the principal in the hall, whispering to a coat hook.
      “I have a hard call to make, and I never go in cold,” the principal had said.
      + The coat hook, she added, was an excellent listener.
      {hero} tried a quick run now, without deciding what {they} meant to do.
      It came out as “um, so, well,” and then a long blank.
      + It was hard to rehearse a part that had not been written.
  steps:
    scene: { pose: think, mood: determined }
    simple: |
      {hero} planned to {step}.
      {they} practiced in {their} head, then in a whisper.
      + It was like making tracks in snow.
      Now it did not seem so hard.
    rich: |
      {hero} decided just what {they} would do, which was to {step}.
      {they} practiced it once in {their} head, from start to end.
      It was slow going, like the first trip through deep snow.
      + {they} got stuck in the middle, backed up and found a way around.
      [young] Then {they} practiced in a whisper, so small that only {their} collar heard.
      [else] Then {they} went through it in a whisper, barely moving {their} lips.
      + That time it took half as long, and {they} knew where the deep part was.
      The real try would be the third trip, and there were tracks to follow.
  again:
    scene: { room: kitchen, pose: hold, mood: happy, prop: pizza }
    simple: |
      One night, {hero} got to order the pizza.
      {they} whispered it to the fridge first.
      Then {they} said it for real.
      + It came with the right toppings!
    rich: |
      Some nights later, it was {hero}’s turn to phone for the pizza.
      {they} had never done it, and the phone looked very large.
      {they} ordered once in {their} head and once, softly, from the fridge.
      + The fridge had no follow-up questions.
      Then a real voice answered, and the words were already lined up.
      + It did ask about the crust, but {they} survived that.
      “Twenty minutes,” said the voice, as if {they} did this all the time.
report:
  summaries:
    - "{hero} learned to practice first: decide what to say or do, try it in your head, try it in a whisper and then do it for real."
    - "The skill was “Practice first.” Two private run-throughs make a hard moment feel familiar by the time it comes."
  questions:
    - "Is there something coming up that you would like to try out on me first?"
    - "What changed between the first practice in the story and the second?"
  tips:
    - "Act out a tricky moment together, with {hero} playing the other person first. Two rounds are plenty."
    - "Let {hero} whisper a question to you, then ask it for real at a library desk or a shop counter."

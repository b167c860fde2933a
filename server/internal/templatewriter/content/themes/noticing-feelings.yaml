young:
  titles: ["{hero} and the Droopy Shoulders", "Why Won’t Suki Laugh?", "{hero} Takes a Second Look"]
  slots: { adult: Mr. Ellison, feeling: confusion, trouble: Suki’s quiet day, thought: She doesn’t like me today, step: look closely and ask }
  recap:
    premise: "Suki always laughed at {hero}’s duck voice, but not today."
    outcome: "{hero} asked Suki, “Are you sad?” and Suki scooted close."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: stand, mood: happy }
    simple: |
      {hero}’s duck voice always made Suki laugh.
      But today, Suki did not look up.
      The teacher, {adult}, gave her a soft look.
      + {hero} did not see that.
    rich: |
      {hero} could do a duck voice, and it always made Suki laugh.
      Once it had made milk come out of Suki’s nose.
      This morning she was in the book corner, with her coat still on.
      + She had a book on her lap, but she was not turning the pages.
      Their teacher, {adult}, had just said something soft to her.
      “Quack, good morning,” said {hero}, and nothing happened.
  setback:
    scene: { room: classroom, pose: stand, mood: surprised }
    simple: |
      So {hero} quacked louder, right in Suki’s ear.
      “Go away!” cried Suki.
      She hid inside her hood.
      + The duck had never failed before.
    rich: |
      {hero} thought that the duck must not be loud enough.
      {they} did it again, with flapping, right next to Suki’s ear.
      + {they} even laid a pretend egg, which {they} had been saving for a special day.
      “Stop it, and go away!” cried Suki.
      She pulled her hood strings until only her nose was left.
      {hero}’s wings came slowly down.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} felt all mixed up inside.
      “{thought},” {they} thought.
      + What had gone wrong?
    rich: |
      {hero}’s face felt hot, and {their} tummy did a slow flip.
      It was the same duck as yesterday, and the same Suki.
      + It was like pushing the light switch and having the room stay dark.
      “{thought},” {they} thought.
      {they} had been so busy being funny that {they} had hardly looked at Suki.
      + From inside the hood came one small sniff.
  attempt:
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      {hero} made {their} body droop like Suki’s.
      Oh, that was how sad felt!
      “Are you sad?” {they} asked.
      + The hood nodded.
    rich: |
      {hero} took a good look at Suki and tried on her shape.
      {they} let {their} shoulders droop and tucked {their} chin way down.
      It did not feel like a mad shape at all.
      “Are you sad?” {they} asked, in {their} own plain voice.
      + The hood went up and down.
      “My grandpa went home on the plane,” said the nose.
  resolution:
    scene: { room: classroom, pose: sit, mood: calm, prop: book }
    simple: |
      Suki wanted quiet, so {hero} just sat.
      The sad stayed for a long time.
      + The two of them looked at a book.
      At lunch, Suki said a very small “quack.”
    rich: |
      {hero} asked if Suki wanted alone or together, and Suki picked together.
      So they sat, and {hero} turned the pages and did no voices at all.
      + It was harder than the duck, and it took a lot longer.
      Suki was sad all through the morning, but after a while the hood came off.
      At lunch Suki leaned over, not quite smiling.
      “You can do a small one now,” she said.
older:
  titles: ["{hero} and the Face-Down Test", "Two Kinds of Fine", "{hero} Asks Twice"]
  slots: { adult: Ms. Duarte, feeling: confusion, trouble: Andre’s mood, thought: He must be mad at me, step: ask a second time }
  recap:
    premise: "{hero}’s friend Andre had gone quiet, and would only say, “I’m fine.”"
    outcome: "{hero} asked again, and it turned out that Andre was sad about a grade, not mad."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: happy }
    simple: |
      {hero} got an A on {adult}’s test.
      {they} turned to tell Andre.
      “Cool,” said Andre, in a flat voice.
      + His test was face down.
    rich: |
      When {adult} handed back the tests, {hero} had an A for the first time all year.
      {they} spun around to show Andre, who could be counted on to make a fuss.
      He had once given a speech in honor of a good sandwich.
      “Cool,” said Andre, and he lined up his pencil with the edge of the desk.
      + His own test was face down, with his arm across it.
      “You okay?” asked {hero}, and Andre said that he was fine.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated }
    simple: |
      “It was so easy,” {hero} went on.
      Andre’s jaw went tight.
      “Do you ever stop?” he snapped.
      + He turned to the wall.
    rich: |
      Andre had said fine, so {hero} went ahead.
      “It was so easy, you’d have to try to fail it,” {they} said.
      + {they} went on to read out the teacher’s comment, doing the voice.
      “Do you ever stop talking?” said Andre.
      “Wow, sorry for being happy,” said {hero}, and turned back around.
      The A did not look as good as it had a minute ago.
  low_point:
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero} felt stung and lost.
      “{thought},” {they} thought.
      + Why did people not just say things?
    rich: |
      The back of {hero}’s neck felt tight and hot.
      {they} had asked, and Andre had answered, and it had still been a trap.
      + It would help a lot if people came with subtitles.
      “{thought},” {they} thought.
      {they} went through the whole week, looking for what {they} had done.
      + Behind {them}, a sheet of paper was being folded smaller and smaller.
  attempt:
    scene: { room: classroom, pose: think, mood: determined }
    simple: |
      {hero} played it back with the sound off.
      Andre had not looked mad, but crushed.
      “You seem down, or am I wrong?”
      + He let out a long sigh.
    rich: |
      {hero} tried playing the whole thing back with the sound off.
      There was the arm over the test, and the eyes that stayed on the desk.
      + Come to think of it, he had not finished a lunch since Monday.
      Without the word “fine,” it was not hard to read.
      “You seem kind of down, but I could be wrong,” {they} said at the bell.
      “I studied for two weeks, and I got a fifty-one,” said Andre.
  resolution:
    scene: { room: playground, pose: sit, mood: calm }
    simple: |
      Andre had failed, and did not want tips.
      {hero} said sorry and stuck around.
      + They did not talk much.
      Next day, he said, “Okay, show me that A.”
    rich: |
      “I’m sorry I called it easy,” said {hero}.
      {they} guessed that Andre would want help studying, and guessed wrong.
      Andre wanted to not talk about it, next to someone, so they did that.
      + It took up most of lunch, and Andre ate half of {hero}’s chips.
      Two days later, Andre asked to see the A.
      He held it up to the light, cleared his throat and began a speech.
report:
  summaries:
    - "We read a story in which {hero} missed the signs that a friend was sad. {hero} looked again, made a guess and checked it by asking."
    - "In today’s story, {hero} was puzzled about {trouble} and took it personally at first. The friend turned out to be sad about something else and wanted quiet company."
  questions:
    - "What clues showed how the friend in the story was feeling?"
    - "How can you tell when I am tired or sad, even if I do not say so?"
    - "What do you do when you are upset that other people might not notice?"
    - "What could you ask when you cannot tell how someone feels?"
  tips:
    - "Pause a show or a picture book and guess together how someone feels. Name the clue, and allow more than one answer."
    - "Faces are not easy for everyone to read, and asking works just as well. Model it for {hero}: “You seem quiet. Did I get that right?”"

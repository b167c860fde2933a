young:
  titles: ["{hero} and the Six That Was a Nine", "The Other Side of the Chalk", "{hero} Goes Around"]
  slots: { adult: Mrs. Tanaka, feeling: anger, trouble: the chalk number, thought: He is wrong on purpose, step: look from the other side }
  recap:
    premise: "{hero} saw a chalk six, but Felix kept calling it nine."
    outcome: "From Felix’s side, {hero} saw that it was a nine, too."
    role: "{their} teacher"
    slots: { trouble: the fight with Felix }
  problem:
    scene: { room: playground, pose: stand, mood: surprised }
    simple: |
      {hero}’s teacher, {adult}, drew big chalk numbers.
      “I found the six!” said {hero}.
      “That’s a nine,” said Felix.
      + It was very much a six.
    rich: |
      {hero}’s teacher, {adult}, had hidden chalk numbers all over the playground.
      {hero} and Felix were a team, and they got to the big yellow one together.
      They came at it from two different ends.
      “Six!” said {hero}, who knew a six when {they} saw one.
      + {they} had been counting past it for years.
      “Nine!” said Felix, just as proudly.
  setback:
    scene: { room: playground, pose: stand, mood: frustrated }
    simple: |
      “Six, six, SIX!” yelled {hero}.
      “You don’t know your numbers!”
      Felix said he would not be on {hero}’s team.
      + He sat down right there.
    rich: |
      {hero} explained that it was a six, and Felix explained that it was a nine.
      Then they both explained it again, much louder.
      “You don’t even know your numbers!” yelled {hero}.
      + A bird that had been sitting on the fence decided to leave.
      “I do so, and I’m not on your team anymore,” said Felix.
      He sat down at his end and folded his arms.
  low_point:
    scene: { room: playground, pose: think, mood: frustrated }
    simple: |
      {hero}’s ears felt hot enough to steam.
      “{thought},” {they} thought.
      + The six was right there!
    rich: |
      {hero}’s ears were hot, and {their} hands had curled up into balls.
      {they} checked again, and it was the sixiest six {they} had ever seen.
      “{thought},” {they} thought.
      + Why else would a person look right at a thing and say it was not so?
      The odd part was that Felix looked just as sure as {they} felt.
      + All the other teams had gone on to the slide.
  attempt:
    scene: { room: playground, pose: think, mood: surprised }
    simple: |
      “Show me your nine,” said {hero}.
      {they} went around to Felix’s side.
      And there it was, a nine!
      + It had not even moved.
    rich: |
      {hero} wondered where Felix was getting this nine from.
      “Show me,” {they} said, and went all the way around to Felix’s end.
      {they} put {their} head right next to Felix’s and looked down.
      There on the ground was a big, yellow, perfect nine.
      + {they} had been watching the whole time, and nobody had touched it.
      “Oh,” {they} said, “now you come and see mine.”
  resolution:
    scene: { room: playground, pose: cheer, mood: happy }
    simple: |
      “You do know your numbers,” said {hero}.
      Then they both looked from the edge.
      + Both heads tipped way over.
      From there, it was a snail.
    rich: |
      Felix came around, and his mouth fell open.
      “You do know your numbers, and I’m sorry,” said {hero}.
      They finished last, because they had to go around each number after that.
      + The eight was the same from both ends, which was a bit of a letdown.
      On the way in, they stopped and looked at the yellow one from the side.
      “Snail,” they both said.
older:
  titles: ["{hero} and the Rescue Nobody Ordered", "Two Versions of Slide Four", "{hero} Hears the Replay"]
  slots: { adult: Mr. Brandt, feeling: anger, trouble: the slide show, thought: She’s just being ungrateful, step: ask for Keisha’s side }
  recap:
    premise: "{hero} had jumped in to save Keisha’s class talk, and Keisha was mad about it."
    outcome: "{hero} asked Keisha, and learned that Keisha had only been pausing for effect."
    role: "{their} teacher"
    slots: { trouble: the fight with Keisha, step: ask for the other side }
  problem:
    scene: { room: classroom, pose: stand, mood: surprised }
    simple: |
      {hero} and Keisha gave a talk in {adult}’s class.
      When Keisha froze, {hero} took over.
      But Keisha did not say thanks.
      + She would not even look at {hero}.
    rich: |
      {hero} and Keisha had just given their volcano talk in {adult}’s class.
      On slide four, Keisha had gone silent, and {hero} had jumped in to save her.
      {hero} had done Keisha’s whole part from memory, with gestures.
      + It was possibly the most heroic thing {they} had ever done indoors.
      Now {they} waited, modestly, to be thanked.
      “I can’t believe you did that,” said Keisha.
  setback:
    scene: { room: classroom, pose: stand, mood: frustrated }
    simple: |
      “You froze, and I saved you,” said {hero}.
      “That’s not what happened,” said Keisha.
      “I was there!” said both at once.
      + She grabbed her cards and left.
    rich: |
      “You froze, and I saved you, so you’re welcome,” said {hero}.
      “That is not what happened.”
      “I was there!”
      “So was I!”
      {hero} asked a boy in the front row to back {them} up, which did not help.
      + The boy said that he had mostly been thinking about lunch.
      + Keisha took her note cards to the window and stood there, bending them.
  low_point:
    scene: { room: classroom, pose: think, mood: frustrated }
    simple: |
      {hero}’s pulse beat in {their} neck.
      “{thought},” {they} thought.
      + {they} had only tried to help.
    rich: |
      {hero} could feel {their} pulse going in the side of {their} neck.
      {they} ran the scene again, and came out of it even better than before.
      + In the latest version, the silence had lasted nearly a minute.
      “{thought},” {they} thought.
      But Keisha was not a liar, and she looked close to tears.
      + That was the one piece that would not fit anywhere.
  attempt:
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      “Tell me how it went for you,” said {hero}.
      “I didn’t freeze, I paused,” said Keisha.
      Her card said, “Wait, then BOOM.”
      + She had planned it all week.
    rich: |
      It struck {hero} that {they} had only ever seen this from one spot in the room.
      “Tell it from where you were, and I won’t butt in,” {they} said.
      Keisha handed over a card that said, “Wait three seconds, then BOOM.”
      Keisha had not frozen at all, but had been building up to it.
      + She had practiced all week, and her big moment had been eaten by a helper.
      “From my side, you looked scared,” said {hero}, “and I’m sorry I took it.”
  resolution:
    scene: { room: classroom, pose: sit, mood: happy }
    simple: |
      {hero} still thought it was a long pause.
      But next time, {they} waited.
      + One, two, three went by.
      “BOOM,” said Keisha, and the whole class jumped.
    rich: |
      Keisha allowed that she could have warned {hero} about the pause.
      They never did agree on how long it had been.
      + Keisha said two seconds, and {hero} said that seasons had changed.
      {adult} let them give the talk again for the class next door.
      On slide four Keisha went silent, and {hero} stared hard at the floor and counted.
      “BOOM,” said Keisha, and a boy fell off his stool.
report:
  summaries:
    - "We read a story in which {hero} and a classmate were both sure they were right about {trouble}. It made sense once {hero} saw it from the other side."
    - "In today’s story, two people saw the same thing differently and neither was lying. {hero} stopped arguing long enough to find out what the other had seen."
  questions:
    - "How would the other person tell this story?"
    - "Can two people disagree and both be telling the truth?"
    - "What is something that you and I remember differently?"
    - "What could you ask to find out how it looked to someone else?"
  tips:
    - "After a disagreement, have each person tell the other’s version until the other says “Yes, that’s it.” Understanding does not require agreeing."
    - "Retell a favorite story with {hero} from the side of a different character, even the villain."

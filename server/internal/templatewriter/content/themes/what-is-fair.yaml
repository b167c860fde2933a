young:
  titles: ["{hero} and the Wobbly Cushion", "How Come He Gets One?", "{hero} and the Bear’s Hat"]
  slots: { adult: Ms. Eze, feeling: jealousy, trouble: the wobble seat, thought: The teacher likes him best, step: ask what it is for }
  recap:
    premise: "Cal got a special wobble seat, and {hero} did not."
    outcome: "{adult} said each kid gets what helps, and asked what {hero} needed."
    role: "{their} teacher"
    slots: { step: ask why }
  problem:
    scene: { room: classroom, pose: sit, mood: frustrated }
    simple: |
      Cal got a bumpy blue seat for rug time.
      The teacher, {adult}, had just one.
      {hero} got plain old rug.
      + That did not seem fair.
    rich: |
      At rug time, {hero}’s teacher, {adult}, gave Cal a blue cushion.
      It was round and bumpy, and it wobbled when he sat on it.
      {hero} waited for the rest of the cushions to be passed out.
      There were no more cushions.
      + It was not even Cal’s birthday, because {they} checked.
      Everyone else got plain, flat rug, the same as always.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated }
    simple: |
      “No fair!” said {hero}, and took the seat.
      It made {them} tip and miss the story.
      With no seat, Cal could not sit still.
      + He rolled into the shelf.
    rich: |
      “No fair,” said {hero}, and when Cal got up for a tissue, {they} took it.
      It was like sitting on a fish.
      {they} had to work so hard at staying up that {they} missed the story.
      Cal missed it too, because on the flat rug he wiggled right into the shelf.
      + Now there were two people who did not know what had happened to the bear.
      {adult} closed the book and calmly gave the cushion back to Cal.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} felt sour, like a lemon.
      “{thought},” {they} thought.
      + And {they} always sat so nicely!
    rich: |
      {hero} felt sour all through, as if {they} had bitten a lemon.
      {they} sat nicely every single day, and no one gave {them} a thing.
      + It seemed that the way to get a present was to roll into the furniture.
      “{thought},” {they} thought.
      That hurt much more than not having a cushion.
      + {they} had not even liked the cushion.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      “Why does Cal get one?” asked {hero}.
      “Each kid gets what helps,” said {adult}.
      “Then I need help, since I can’t see the book.”
      + “I’m glad you told me,” she said.
    rich: |
      {hero} decided to find out, and asked {adult}, “Is it a prize?”
      “No, it’s a tool, like a bandage, and it goes to whoever needs it,” said {adult}.
      {hero} thought about the whole class getting bandages when one knee got scraped.
      + That would be the same for everyone, but it would be very silly.
      Then {they} thought about what {they} needed {themself}.
      “I can never see the pictures from the back,” {they} said.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: book }
    simple: |
      Cal got his seat back, and {hero} moved up front.
      The blue seat still looked a bit fun.
      + Cal wobbled on it and listened.
      But now {hero} could see every page!
    rich: |
      “I didn’t know that, and I’m glad you told me,” said {adult}.
      The next day, {hero} had a spot in front, on plain, flat rug.
      {they} still thought that blue was a nice color for a cushion.
      + But Cal wobbled and listened, and nobody hit the shelf.
      {adult} opened the book, which was about a bear, and started it over.
      All this time, that bear had been wearing a hat.
older:
  titles: ["{hero} and the Extra Twenty Minutes", "Pencils Down", "{hero} and the Same Test"]
  slots: { adult: Mr. Hale, feeling: resentment, trouble: the extra time, thought: Everyone gets a break but me, step: ask for the right help }
  recap:
    premise: "Selma got extra time on tests, while {hero} kept running out of it."
    outcome: "{hero} asked {adult} for help with pacing, and stopped watching Selma’s clock."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: frustrated }
    simple: |
      “Time’s up,” said {adult}.
      {hero} still had three problems left.
      But Selma got to keep going.
      + She did on every test.
    rich: |
      “Pencils down,” said {adult}, when {hero} still had three problems left.
      {they} knew how to do all three, which was the maddening part.
      Selma came back from the library twenty minutes later, as she did after each test.
      She got extra time, and a quiet room to spend it in.
      + {hero} got a seat next to the pencil sharpener.
      Last time, Selma had beaten {hero} by four points.
  setback:
    scene: { room: classroom, pose: sit, mood: surprised }
    simple: |
      “I’d get an A too, with extra time,” said {hero}.
      “Want to trade brains?” said Selma.
      She looked more tired than mad.
      + It got very quiet.
    rich: |
      “I’d get an A too, if I had all day,” said {hero}, not quite quietly enough.
      Selma stopped with her hand on her chair.
      “I read each question four times before it makes sense,” she said.
      “You can have the twenty minutes if you take that too.”
      + She sounded less angry than tired of explaining it.
      Selma sat down, and {hero} still had three blank problems.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} felt ashamed, and still sore.
      “{thought},” {they} thought.
      + {they} had worked hard, too.
    rich: |
      {hero}’s face burned, but the sore feeling under it had not gone away.
      It was possible to be sorry and still think that something was off.
      “{thought},” {they} thought.
      + {they} {were} not far enough behind to get help, or far enough ahead to get noticed.
      {they} had studied for three nights, and it would not show.
      + Someone began to sharpen a pencil, right beside {their} ear.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      Less time for Selma would not help {hero}.
      {they} said sorry, then went to {adult}.
      “I keep running out of time, so can you help?”
      + He got out the test to look.
    rich: |
      {hero} tried picturing Selma with no extra time, and {their} own score did not move.
      So Selma’s minutes were not the problem, and {hero} went and said sorry.
      Then {they} took the real problem to {adult}.
      “I keep running out of time, and I don’t know why.”
      He looked through the test and found fifteen minutes of erasing on number two.
      + “I won’t discuss anyone else’s plan, but I’m glad to make one with you,” he said.
  resolution:
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      {hero} did not get more time.
      {they} got a quiet seat and a tip: skip, then go back.
      + It was what {they} needed.
      On the next test, {they} reached the last page.
    rich: |
      {hero} did not get extra time, and the old grade stayed as it was.
      {they} got a seat far from the sharpener, and two lunches of practice at skipping ahead.
      + It was surprisingly hard to leave a problem lying there.
      On the next test, {they} reached the last line as the pencils went down.
      Twenty minutes later, Selma came in and raised her eyebrows.
      “Number six,” said {hero}, and Selma said, “I know, it was evil.”
report:
  summaries:
    - "We read a story in which a classmate got help that {hero} did not, and it felt unfair. {hero} learned what the help was for and asked for what {they} needed."
    - "In today’s story, {hero} was upset about {trouble} and found out that fair can mean each person getting what they need, even when it is not the same."
  questions:
    - "In the story, would it have helped if everyone got exactly the same thing?"
    - "When should things be the same for everyone, and when should they be different?"
    - "Is there something that feels unfair to you right now?"
    - "What helps you do your best that someone else might not need?"
  tips:
    - "When you hear “That’s not fair,” try asking “What do you need?” before comparing. There is often a real request underneath."
    - "Point out everyday examples to {hero}, such as glasses, ramps and step stools, and explain that the reasons for someone’s help can be private."

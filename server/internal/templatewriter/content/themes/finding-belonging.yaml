young:
  titles: ["{hero} and the Snail Question", "A Bunch of One", "{hero} Asks a New Question"]
  slots: { adult: Mr. Amundsen, feeling: loneliness, trouble: being the only one, thought: I don’t fit in this class, step: ask a new question }
  recap:
    premise: "The other kids had dogs or cats, but {hero} had a snail."
    outcome: "{hero} asked, “Who looks under rocks?” and two hands went up."
    role: "{their} teacher"
    slots: { step: ask who likes the same things }
  problem:
    scene: { room: classroom, pose: stand, mood: worried }
    simple: |
      “What pet do you have?” asked the teacher, {adult}.
      The kids all stood by the dog sign or cat sign.
      But {hero} had a pet snail.
      + There was no spot for that.
    rich: |
      {hero}’s teacher, {adult}, had a game called Find Your Bunch.
      He asked a question, and you went to be with the people who matched.
      For breakfast, there was a cereal bunch and a toast bunch, and {hero} had had soup.
      For pets, there was a dog bunch and a cat bunch.
      {hero} had a snail.
      + That made two times in a row that {they} had been a bunch of one.
  setback:
    scene: { room: classroom, pose: stand, mood: sad }
    simple: |
      So {hero} went to the dog sign, too.
      “What’s your dog’s name?” asked a girl.
      {hero} had nothing to say.
      + It felt even more lonely there.
    rich: |
      {hero} slid over to the dog bunch and said, “Me too.”
      “What tricks can yours do?” asked a girl named Pia.
      “He can go up a window,” said {hero}.
      + There was a pause while the dog bunch thought about that.
      “That’s not a dog,” said Pia, and they all went back to barking.
      It was even lonelier in the wrong bunch than it had been outside.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero} wished for a shell to curl up in.
      “{thought},” {they} thought.
      + The rest all seemed to match.
    rich: |
      {hero} pulled {their} chin down into {their} collar, as far as it would go.
      There was a cold, empty spot in the middle of {their} chest.
      {they} felt like a piece from some other puzzle, put in the wrong box.
      + All the other pieces were clicking together, with no trouble at all.
      “{thought},” {they} thought.
      + {they} felt bad, too, for calling {their} snail a dog.
  attempt:
    scene: { room: classroom, pose: wave, mood: determined }
    simple: |
      “Can I ask the next one?” said {hero}.
      “Who likes to look under rocks?”
      For a bit, no one moved.
      + {they} kept {their} hand up.
    rich: |
      It came to {hero} that the bunches all depended on the question.
      “Can I ask the next one?” {they} said, and {adult} handed over the bell.
      “I really have a snail,” {they} told the class.
      “And my question is, who likes to look under rocks?”
      For a moment, no one moved at all.
      + {they} stayed right where {they} {were}, in the middle of the rug.
  resolution:
    scene: { room: playground, pose: sit, mood: happy }
    simple: |
      Then two kids came to be with {hero}.
      No one else had a snail at home.
      + But they liked small, damp things too.
      “Can we meet yours?” asked the two kids.
    rich: |
      Then a boy came over from Cat, and Pia came over from Dog.
      Three was not a big bunch, but it was a bunch.
      {hero} was still the only one with a snail, and the only one who had soup.
      + After that, {adult} let a different child ask the questions each day.
      At recess, the three of them turned over every rock by the fence.
      “Can he really go up a window?” asked Pia.
older:
  titles: ["{hero} and the Club of One", "Made-Up Places, Thursdays", "{hero} Goes First"]
  slots: { adult: Ms. Oyelaran, feeling: loneliness, trouble: not fitting in, thought: There’s no one like me here, step: put up a sign }
  recap:
    premise: "Everyone at school seemed to have a crowd, except for {hero}."
    outcome: "{hero} put up a sign for a map-drawing club, and two people came."
    role: "{their} teacher"
    slots: { step: put up a sign for a new club }
  problem:
    scene: { room: classroom, pose: stand, mood: worried }
    simple: |
      At the club fair, each table had its crowd.
      {hero} did not fit any of them.
      {adult} had no club for drawing made-up maps.
      + That was what {hero} loved.
    rich: |
      At the club fair, the whole school sorted itself out like coins in a machine.
      {hero} had been around all the tables twice.
      No one was unkind, but {they} always felt like a guest here.
      At home {they} spoke another language, and drew subway maps for made-up cities.
      + Neither of those things had ever come up in conversation.
      “Found your people yet?” asked {adult}, who had the clipboard.
  setback:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero} sat with the sports fans and faked it.
      {they} laughed when they laughed.
      It worked, and it felt awful.
      + They liked a kid who was not real.
    rich: |
      {hero} picked the loudest table, which was fantasy football, and sat down.
      {they} laughed when the others laughed, and said “so true” a few times.
      + {they} agreed strongly that someone named Jenkins was overrated.
      The awful thing was that it worked.
      The whole table liked this person, and {they} would have to be this person each Tuesday.
      {they} said {they} needed some water, and got as far as the wall.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s face ached from fake smiles.
      “{thought},” {they} thought.
      + The full room felt empty.
    rich: |
      {hero}’s face ached from holding the right expression.
      The noise of the room seemed to come through a sheet of glass.
      + It was tiring to translate yourself all day and still be a bit off.
      “{thought},” {they} thought.
      There were four hundred kids in this school, and {they} had checked.
      + Then again, anyone checking on {them} just now would have seen a football fan.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: map }
    simple: |
      No one could find {hero} if {they} hid.
      {they} taped up one of {their} maps.
      “Made-Up Places Club,” {they} wrote.
      + {adult} found {them} a table.
    rich: |
      If there was anyone like {hero} here, they might be hiding just as well.
      Someone would have to go first.
      {they} asked {adult} for a spare desk and taped up {their} best map.
      Its stops were named in both of {their} languages.
      Under it {they} wrote, “Made-Up Places, Thursdays.”
      + Then {they} sat beside it, feeling as if {they} had taped up an X-ray.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: map }
    simple: |
      The first week, {hero} sat with just {adult}.
      The next week, two kids came.
      + They were not just like {them}, and it was fine.
      One had a whole world in her bag.
    rich: |
      On the first Thursday, it was just {hero} and {adult}, who ate her lunch there.
      On the second, a girl came with a binder full of invented birds.
      Then came a boy from the football table, who had a whole country under his bed.
      + Neither was much like {hero}, and some days {they} still felt like a guest.
      The boy pointed to a stop on the map and asked how to say it.
      {hero} told him, and the boy asked if the line could run out to his coast.
report:
  summaries:
    - "We read a story in which {hero} felt like the only one and tried pretending to match. Showing something real brought a few people closer."
    - "In today’s story, {hero} felt lonely about {trouble}. {hero} stayed different in some ways and still found a small group to belong to."
  questions:
    - "Why did pretending to match feel lonely in the story?"
    - "Where do you feel most like yourself?"
    - "Is there a way in which you feel like the only one?"
    - "What do you wish more people at school knew about you?"
  tips:
    - "If a child feels like the only one, believe it before you reassure. Then look together for one place, in or out of school, where that part of them is shared."
    - "One or two real connections are enough. Ask {hero} who is easy to be around rather than how many friends there are."

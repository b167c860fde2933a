young:
  titles: ["{hero} and the Tunnel for Two", "The Other End of the Tunnel", "{hero} Digs a Hello"]
  slots: { adult: Mr. Abara, feeling: shyness, trouble: saying hello, thought: She won’t want to play with me, step: ask about the hill }
  recap:
    premise: "{hero} wanted to play with a girl, but “hi” got stuck."
    outcome: "{hero} asked about the girl’s sand hill, and got to help dig."
    role: "{their} teacher"
    slots: { step: ask one small question }
  problem:
    scene: { room: playground, pose: stand, mood: worried }
    simple: |
      A girl was making a huge sand hill.
      {hero} wanted so much to dig with her.
      The teacher, {adult}, held out a scoop.
      + But how did you start?
    rich: |
      At recess, a girl in frog boots was making the biggest sand hill ever.
      {hero} had watched her for three days and knew that her name was June.
      + June talked to the sand as she patted it, and told it to stay.
      She looked like just the right kind of person to have for a friend.
      “There’s a spare scoop here,” said {hero}’s teacher, {adult}.
      {hero} took it, but a scoop does not tell you what to say.
  setback:
    scene: { room: playground, pose: hold, mood: worried }
    simple: |
      {hero} came close, but “hi” got stuck.
      “Do you want my pail?” asked the girl.
      {hero} just shook {their} head.
      + The girl went back to her hill.
    rich: |
      {hero} went to the edge of the sandbox and waited to be noticed.
      {they} had a hello all ready, but it stuck like a bite of dry toast.
      “Are you waiting for my pail?” asked June at last.
      {hero} shook {their} head and stared very hard at an ant.
      + It was not even a very interesting ant.
      “Oh, okay,” said June, and she turned back to her hill.
  low_point:
    scene: { room: playground, pose: sit, mood: sad }
    simple: |
      {hero}’s cheeks felt as hot as soup.
      “{thought},” {they} thought.
      + The scoop was still clean.
    rich: |
      {hero}’s cheeks felt as hot as soup, and {their} throat felt small.
      All over the yard, children were playing in twos and threes.
      + They made it look as easy as falling off the end of the slide.
      “{thought},” {they} thought.
      + Even the ant had found another ant by now.
      The scoop in {their} hand did not have one grain of sand on it.
  attempt:
    scene: { room: playground, pose: wave, mood: determined }
    simple: |
      Then {hero} saw what the hill did not have.
      “Does it need a tunnel?” {they} asked.
      “Yes, but my arm is too short!” said the girl.
      + So they each took a side.
    rich: |
      When {hero} looked at the hill again, {they} saw a hole in one side.
      It went in as far as one arm could reach, and there it stopped.
      + Talking about a hole seemed much easier than saying hello.
      “Does your tunnel need another end?” {they} asked.
      It came out so softly that {they} had to ask it twice.
      “Yes, it does, and I’ve run out of arm!” said June.
  resolution:
    scene: { room: playground, pose: sit, mood: happy }
    simple: |
      {hero} dug until {they} felt a wiggly hand.
      “I’m June,” said the girl, and shook it.
      + Plop, the hill fell down.
      Then the two friends made a new hill.
    rich: |
      {hero} dug from one side, and June dug from the other.
      For a long time they did not talk, and that turned out to be fine.
      Then, deep in the cold sand, something wiggled against {their} fingers.
      “I’m {hero},” {they} said, and they shook hands inside the hill.
      + They shook so hard that the whole top fell in.
      When the bell rang, June hid both scoops under a bush for tomorrow.
older:
  titles: ["{hero} and the Pigeon Comic", "One Table Over", "{hero} and the Wrong Opening Line"]
  slots: { adult: Ms. Lindqvist, feeling: doubt, trouble: starting a conversation, thought: Everyone has enough friends already, step: ask about the comic }
  recap:
    premise: "{hero} had sat near Dev at lunch for three weeks without saying a word."
    outcome: "{hero} asked Dev what he was drawing, and Dev turned the page around."
    role: "{their} teacher"
    slots: { step: ask one real question }
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: book }
    simple: |
      {hero} spent lunch in {adult}’s art room.
      So did Dev, who drew comics.
      In three weeks, they had not said a word.
      + {hero} wanted to change that.
    rich: |
      {adult} kept the art room open at lunch, and {hero} went most days.
      So did a boy named Dev, who sat one table over and drew comics.
      They were about a pigeon who solved crimes, mostly ones to do with bread.
      + {hero} had read eleven pages upside down and was badly hooked.
      In three weeks, the two of them had shared one nod and a glue stick.
      Today, {hero} had made up {their} mind to really talk to him.
  setback:
    scene: { room: classroom, pose: sit, mood: worried }
    simple: |
      {hero} planned the perfect line.
      What came out was, “So, it’s Tuesday.”
      “Yep,” said Dev, and he looked back down.
      + It was, in fact, Wednesday.
    rich: |
      {hero} spent half of lunch working on the perfect first line.
      It had to be funny and sound as if it had taken no work at all.
      Then Dev looked up too soon, and what came out was, “So, it’s Tuesday.”
      “Wednesday,” said Dev, and he waited to see if there was more.
      + The clock over the sink had never ticked so loudly.
      There was no more, so Dev went back to his page.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      Heat crept up {hero}’s neck.
      “{thought},” {they} thought.
      + It felt too late to start now.
    rich: |
      Heat crept up {hero}’s neck and settled in {their} ears.
      Little kids could just hand someone a truck, and that was that.
      + At some point the rules had changed, and nobody had sent {them} a copy.
      “{thought},” {they} thought.
      + It was as though all the teams had been picked while {they} {were} out sick.
      {they} began to pack up, with ten minutes of lunch still left.
  attempt:
    scene: { room: classroom, pose: wave, mood: determined, prop: book }
    simple: |
      {hero} dropped the plan to sound cool.
      There was one thing {they} did want to know.
      “Who stole the bread in your comic?”
      + Dev’s pen stopped.
    rich: |
      It struck {hero} that {they} did not need a clever line.
      {they} had a real question, and it had been bugging {them} for days.
      “I’ve been reading your comic upside down,” {they} said.
      “Was it the goose who stole the bagel?”
      + Dev’s pen stopped moving, and for a second he looked alarmed.
      “Wait, someone’s been reading it?” said Dev, and he turned the page around.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: book }
    simple: |
      Dev and {hero} talked, with some long gaps.
      The next day, there were six free tables.
      + Dev passed them all.
      He put his lunch down next to {hero}’s.
    rich: |
      Dev had no idea who had done it, and had been stuck for days.
      He and {hero} went through the suspects, with a few long gaps in the talk.
      + They were not friends yet, exactly, but the gaps were getting shorter.
      The next day Dev came in late, when there were six free tables.
      He passed all six and slid a new page in front of {hero}.
      The goose was in handcuffs, saying, “So, it’s Tuesday.”
report:
  summaries:
    - "We read a story in which {hero} wanted to get to know someone and felt stuck about {trouble}. The first try fizzled, and a simple question about what the other child was making got things going."
    - "In today’s story, {hero} found that a friendship does not need a perfect opening. Being curious about someone else’s project was enough for a start."
  questions:
    - "In the story, why did the second try go better than the first?"
    - "Is there someone you would like to know better? What do they seem to enjoy?"
    - "What is one question you could ask a person you have just met?"
    - "How can you tell when someone is glad you came over?"
  tips:
    - "Side-by-side time is easier than face-to-face talk. Invite one child for a short visit with something to do, such as building, baking or drawing."
    - "Instead of “Did you make a friend?”, ask {hero} “Who did you sit near?” or “Who seems interesting?” Count a single hello as progress."

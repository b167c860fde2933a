young:
  titles: ["{hero} and the Small Voice", "{hero} Knows Where", "{hero} and the Missing Hamster"]
  slots: { adult: Ms. Petrakis, feeling: shyness, trouble: speaking up, thought: My words won’t come out, step: whisper one word }
  recap:
    premise: "At school, {hero} had things to say, but they got stuck."
    outcome: "At circle time, {hero} whispered one word, and it was heard."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: surprised, prop: box }
    simple: |
      The class hamster was lost.
      “Has anyone seen him?” asked the teacher, {adult}.
      {hero} had seen him climb into a boot.
      + The words would not come out.
    rich: |
      {hero} talked all day at home, but at school {they} mostly watched.
      That is how {they} came to see where the class hamster went.
      He had crossed the room and climbed into a yellow rain boot.
      + He had taken a cracker along, so he probably meant to stay.
      “Has anyone seen Biscuit?” called the teacher, {adult}.
      + Everybody started shouting out places where he was not.
      {hero} opened {their} mouth, but the words stayed in.
  setback:
    scene: { room: classroom, pose: sit, mood: worried }
    simple: |
      Too shy to speak, {hero} just stared.
      But no one can hear a stare.
      It was almost time to put boots on.
      + The hamster did not know that.
    rich: |
      {hero} waited for someone louder to find him.
      {they} stared very hard at the boot, but no one can hear a stare.
      {they} put one hand up as high as {their} ear, then scratched the ear.
      + The class looked in the sink, the sand table and the piano.
      Then {they} saw the clock, with its big hand nearly at the top.
      + Outside, the playground was full of puddles.
      Soon it would be time for everyone to put on their boots.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      The words stuck in {hero}’s throat like peanut butter.
      “{thought},” {they} thought.
      + {their} heart thumped and thumped.
    rich: |
      The words stuck in {hero}’s throat like a big bite of peanut butter.
      {their} heart thumped, and {their} chin sank into {their} collar.
      + If {they} spoke, every head in the room would turn around at once.
      “{thought},” {they} thought.
      + {they} knew just why a hamster would want to sit in a boot.
      Far across the room, the yellow toe gave a tiny wiggle.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      A small voice can work up close, {hero} thought.
      {they} tugged on {adult}’s sleeve.
      “Boot,” {they} whispered.
      + Then out came “the yellow one.”
    rich: |
      {hero} did not have a big voice just now, only a small one.
      But a small voice works fine if it does not have far to go.
      {they} went right up close to {adult} and tugged on her sleeve.
      + {adult} bent down until one earring almost touched {hero}’s nose.
      “Boot,” {they} whispered.
      + That word left a little hole behind it, just big enough for more.
      “The yellow one, and we should be quiet, because he’s shy.”
  resolution:
    scene: { room: classroom, pose: hold, mood: happy, prop: basket }
    simple: |
      There was the hamster, safe and sound!
      {hero} still did not want to tell the class.
      + {they} told just one boy at snack.
      But {they} got to carry the hamster home to its cage.
    rich: |
      {adult} tipped the boot, and out slid Biscuit with crumbs on his face.
      “Do you want to tell the class?” asked the teacher, but {hero} shook {their} head.
      That was fine, and {they} got to carry Biscuit back instead.
      + His heart was going very fast, so {they} held him close and did not rush.
      By the cage, a boy named Arlo asked, “How did you know?”
      + It was just one boy, and he was quite near.
      “I watch things,” said {hero}, right out loud.
older:
  titles: ["{hero} and the Perfect Gap", "{hero} Gets a Word In", "What {hero} Didn’t Say"]
  slots: { adult: Ms. Farouk, feeling: shyness, trouble: speaking up, thought: It will come out sounding dumb, step: say the first three words }
  recap:
    premise: "{hero} had plenty to say in book club, and had never said any of it."
    outcome: "At the next meeting, {hero} got three words out, and the rest followed."
    role: the librarian
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: book }
    simple: |
      {hero} never spoke in book club.
      “So who took the key?” asked the librarian, {adult}.
      Only {hero} had seen the clue.
      + It was on page ninety.
    rich: |
      {hero} had been in the book club for five weeks and had said “here” five times.
      On the way home, {they} always had a lot of great points.
      This week’s book was a mystery, and the club was halfway through.
      + The other six members all talked as if they were paid by the word.
      “So who took the key?” asked {adult}, the librarian.
      + {hero} had read chapter four three times and had a sticky note on the exact line.
      {hero} knew, and no one else was even close.
  setback:
    scene: { room: classroom, pose: sit, mood: sad, prop: book }
    simple: |
      {hero} waited for just the right gap.
      It came and went while {they} practiced.
      “Why are you so quiet?” asked a boy named Ellery.
      + That made it ten times as hard.
    rich: |
      {hero} polished the sentence in {their} head and waited for a gap.
      It was like trying to get into a jump rope turned by six people.
      A gap came, but {they} {were} still fixing one word, and it closed.
      + By the next one, the talk had moved on to whether the dog was real.
      Then a boy named Ellery turned and said, “Why are you always so quiet?”
      + No one has ever become less quiet by being asked that.
      {hero} shrugged and slid the book off the table.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s throat closed like a fist.
      “{thought},” {they} thought.
      + It was so loud inside {their} head.
    rich: |
      {hero}’s throat closed up, and {their} tongue felt borrowed.
      It was odd to be called quiet when it was so loud in {their} head.
      + After five weeks, anything {they} said would be an event, like a statue sneezing.
      “{thought},” {they} thought.
      + {they} could already see the trip home, and how well {they} would put it then.
      {their} thumb worked at the corner of the marked page.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: book }
    simple: |
      {hero} let the book go first.
      {they} laid it open and said, “Look at this.”
      All eyes went to the page, not {them}.
      + That made the next words easy to find.
    rich: |
      {hero} gave up on the perfect sentence and chose three plain words.
      The book could do the rest, and the book did not mind being stared at.
      {they} laid it open in the middle of the table and said, “Look at this.”
      + It bumped into the end of someone else’s sentence, but people here did that all day.
      Six heads bent over the page instead of toward {them}.
      + With no one watching, the next part came out almost by itself.
      “The aunt says it was raining, but her coat is dry.”
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: book }
    simple: |
      “Whoa,” said Ellery, and the club went wild.
      {hero} did not speak again that day.
      + {adult} smiled and did not make a fuss.
      Next week, Ellery asked {them}, “What did we miss?”
    rich: |
      There was a pause, and then Ellery yelled, “The coat!”
      The club argued about it for the rest of the hour.
      {hero} did not say much else, and did not feel the need to.
      + {adult} made no fuss at all, apart from setting a second mystery by {their} elbow.
      The next week, {their} heart still sped up when the talking began.
      + But partway through, someone flapped both arms until the others stopped.
      “Hang on,” said Ellery, “{hero} has a page marked.”
report:
  summaries:
    - "We read a story in which {hero} noticed something important and found it hard to say. {hero} came up with a quiet way to be heard, without having to become a loud person."
    - "In today’s story, {hero}’s words stayed stuck inside for a while. A very small start, just a word or three, made room for the rest."
  questions:
    - "In the story, what did the hero notice that the louder kids missed?"
    - "Where is it easy for you to talk, and where is it hard?"
    - "Is there something you wanted to say this week and didn’t?"
    - "What do people do that makes it easier for you to speak?"
  tips:
    - "When someone asks {hero} a question, count silently to five before you help. If a word is needed, try “still warming up” in place of “shy.”"
    - "Arrive a little early to groups and parties, so that {hero} meets one or two people before the room fills up."

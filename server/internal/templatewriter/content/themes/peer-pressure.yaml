young:
  titles: ["{hero} and the Gap in the Fence", "{hero} Stays In", "{hero} the Chicken"]
  slots: { adult: Mr. Yoshida, feeling: worry, trouble: the fence game, thought: They won’t play with me anymore, step: say no }
  recap:
    premise: "{hero}’s friends kept daring {them} to sneak through the school fence."
    outcome: "{hero} said, “No, I’m staying here,” and {adult} fixed the gap."
    role: "{their} teacher"
    slots: { trouble: the fence dare }
  problem:
    scene: { room: playground, pose: stand, mood: worried, prop: ball }
    simple: |
      {hero}’s friends found a gap in the fence.
      The teacher, {adult}, was tying a shoe.
      “Let’s sneak out,” said Rory.
      + Cars went by on the other side.
    rich: |
      {hero} loved playing with Rory, who thought up all the best games.
      Today Rory had found a gap in the fence, behind the slide.
      On the other side was the parking lot, where children did not go.
      + Trucks backed up there, and they could not see anybody short.
      The teacher, {adult}, was busy tying a shoe.
      + It was a double knot, and he would be a while.
      “Everyone in my club has to go through,” said Rory.
  setback:
    scene: { room: playground, pose: stand, mood: sad }
    simple: |
      “Um, maybe,” said {hero}.
      “Then you go first, or you’re a chicken!”
      The other kids began to cluck.
      + {hero} moved a bit closer to the gap.
    rich: |
      {hero} did not want to, but the two other children were nodding.
      So {they} nodded too, and said, “Um, maybe.”
      {they} had hoped that maybe would be a good place to hide.
      + But Rory could hear a yes in almost anything.
      “Good, you go first, or else you’re a chicken,” said Rory.
      + Somehow {hero} was already right up next to the gap.
      Behind {them}, the others began to cluck.
  low_point:
    scene: { room: playground, pose: think, mood: worried }
    simple: |
      {hero}’s tummy said no, no, no.
      “{thought},” {they} thought.
      + The clucks got louder.
    rich: |
      {hero}’s tummy was saying no as loudly as a tummy can.
      {their} hands were cold, and {their} neck was hot.
      + It felt like being pushed, even though nobody was touching {them}.
      But if {they} said no, {they} would be out of the club.
      “{thought},” {they} thought.
      + Recess was a very long time to spend all alone.
      Out in the lot, a van went beep, beep, beep.
  attempt:
    scene: { room: playground, pose: cheer, mood: determined, prop: egg }
    simple: |
      “No, it’s not safe,” said {hero}.
      “I’ll be a chicken, and chickens play tag!”
      {they} flapped off to tell {adult} about the gap.
      + {they} clucked the whole way.
    rich: |
      {hero} thought about chickens, and could not see what was so bad about them.
      Chickens were fast, and they got to yell.
      “No, there are cars, so I’ll be a chicken,” {they} said.
      + {they} tucked in {their} thumbs and made two wings.
      “Who wants to play Chicken Tag?”
      + For a moment, there was only one chicken, and that was a lonely feeling.
      {they} flapped off, stopping to tell {adult} about the gap.
  resolution:
    scene: { room: playground, pose: cheer, mood: happy, prop: egg }
    simple: |
      {adult} came and blocked the gap.
      “I was scared too,” one girl told {hero}.
      + Rory sulked for a while.
      Then Rory asked to be the fox.
    rich: |
      {adult} came right over and blocked the gap with a bench.
      Soon {hero} heard a small cluck, and there was Fay from the club.
      “I didn’t want to go either,” said Fay.
      + She had only nodded because she saw {hero} nodding.
      Rory stayed by the slide with folded arms for most of recess.
      + By then there were seven chickens, and it was getting hard to ignore.
      At last Rory came over and said, “This game needs a fox.”
older:
  titles: ["{hero} and the Two O’Clock Plan", "{hero} Sits This One Out", "Everybody but {hero}"]
  slots: { adult: Mr. Pruitt, feeling: pressure, trouble: the class prank, thought: I’ll be the only one, step: say a short no }
  recap:
    premise: "The class had planned a mean prank, and wanted {hero} to give the signal."
    outcome: "{hero} said, “I’m out,” and after a long second, someone else said it too."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: letter }
    simple: |
      The class had a new sub, {adult}.
      A note said to drop all books at two.
      “We’re all in,” whispered {hero}’s friend Dante.
      + The sub’s hands had been shaking all day.
    rich: |
      The sub, {adult}, had told the class that it was his first week teaching.
      Now a note was going around: at two o’clock, everyone drops a textbook.
      It came from Dante, whose table {hero} had only just been let into.
      + It had taken since September, and {they} really liked it there.
      {they} had also seen the sub at lunch, practicing the lesson in his car.
      + He had been doing the hand gestures.
      “You’re in, right?” whispered Dante.
  setback:
    scene: { room: classroom, pose: sit, mood: worried, prop: book }
    simple: |
      “I guess,” said {hero}, with a weak laugh.
      “Good, you give the signal,” said Dante.
      Now the whole row was watching {them}.
      + It was five minutes to two.
    rich: |
      “Ha, I guess,” said {hero}, hoping that would be the end of it.
      {their} plan was to be in, but so quietly that it hardly counted.
      “Good, you’re up front, so you go first,” said Dante.
      + The news traveled down the row, and people {they} barely knew gave {them} a thumbs-up.
      Someone slid {their} math book to the very edge of the desk.
      + At the board, {adult} was drawing a careful triangle with a ruler.
      It was five minutes to two.
  low_point:
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero} felt eyes all over {their} back.
      “{thought},” {they} thought.
      + {their} stomach had already voted no.
    rich: |
      {hero} could feel the eyes on {their} back, like a hand pushing.
      {their} stomach had already voted no, but it only had one vote.
      + {they} thought about the old lunch spot, next to the recycling.
      {they} pictured every book falling except {theirs}.
      “{thought},” {they} thought.
      + Everybody else looked so sure, at least from the outside.
      The minute hand jumped.
  attempt:
    scene: { room: classroom, pose: sit, mood: determined, prop: book }
    simple: |
      {hero} did not need a big speech.
      “Nah, I’m out,” {they} told Dante.
      {they} opened the book and leaned on it.
      + The girl next to {them} saw.
    rich: |
      {hero} had been trying to think of a speech, and saw that {they} did not need one.
      A speech would only give Dante something to argue with.
      “Nah, I’m out,” {they} said, as if turning down a pickle.
      + “Seriously?” said Dante, and {they} said, “Yep,” in the same voice.
      {they} pulled the book back, opened it and put both elbows on it.
      + {they} did it slowly, so that anyone who needed the idea could have it.
      Across the aisle, a girl named Simone opened hers too.
  resolution:
    scene: { room: classroom, pose: sit, mood: calm, prop: book }
    simple: |
      At two, just three books fell.
      Dante called {hero} boring, and it stung.
      + {adult} went on with the lesson.
      But at lunch, two kids said thanks.
    rich: |
      At two o’clock, three books fell, not quite together.
      {adult} said, “Bless you,” and went on with the lesson.
      Dante called {hero} boring and was cool to {them} for a week.
      + It stung, and {they} spent some of that week wondering if it had been worth it.
      But in the hall, two people said they had been hoping someone would do that.
      + Each of them had thought that everybody else wanted to.
      At lunch, Simone took her bag off the chair beside her.
report:
  summaries:
    - "We read a story in which friends pushed {hero} to join something that felt wrong. “Maybe” only brought more pushing, and a clear, friendly no worked better."
    - "In today’s story, {hero} said no to {trouble} even though it might cost a friendship. It turned out that others had been wishing that someone would."
  questions:
    - "In the story, did everyone really want to do it? How did the hero find out?"
    - "How does your body tell you that something is a bad idea?"
    - "What is a way of saying no that sounds like you?"
    - "Which friend would still like you if you said no?"
  tips:
    - "Practice short exits with {hero}, such as “Nah, I’m good” or “Let’s do this instead.” Take turns being the pushy friend."
    - "Tell {hero} that blaming you is always allowed (“I’m not allowed to”), and agree on a word that means “come and get me, no questions.”"

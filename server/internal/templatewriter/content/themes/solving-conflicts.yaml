young:
  titles: ["{hero} and the Zoo-Port", "The Last Long Block", "{hero} and the Flying Zebra"]
  slots: { adult: Mrs. Nakamura, feeling: anger, trouble: the long block, thought: Only one of us can win, step: ask what it is for }
  recap:
    premise: "{hero} and Tariq both wanted the long block, and fought over it."
    outcome: "{hero} and Tariq talked, and the block became a bridge for both."
    role: "{their} teacher"
    slots: { trouble: the block fight, step: ask what each one needs }
  problem:
    scene: { room: classroom, pose: hold, mood: frustrated, prop: blocks }
    simple: |
      {hero} needed the long block for {their} zoo.
      But Tariq grabbed the other end.
      “That’s our last one,” said their teacher, {adult}.
      + No one let go.
    rich: |
      {hero} had been building a zoo all morning, and it was almost done.
      It just needed a roof for the zebra, who did not like rain.
      “There’s one long block left,” said {their} teacher, {adult}.
      {hero} picked up one end of it, and it felt oddly heavy.
      + It also seemed to be trying to go the other way.
      That was because Tariq had picked up the other end.
  setback:
    scene: { room: classroom, pose: stand, mood: frustrated, prop: blocks }
    simple: |
      “Mine!” yelled {hero}, and {they} pulled hard.
      The block swung and hit the zoo.
      Down came a whole wall.
      + Tariq still had his end.
    rich: |
      “I had it first,” said {hero}, and Tariq said that he had it firster.
      {hero} said it louder, in case he had not heard.
      Then they both pulled, and the block swung out like a gate.
      It knocked down one wall of the zoo and half of Tariq’s building, too.
      + The zebra lay on his side with his legs sticking out.
      They glared at each other down the whole length of the block.
  low_point:
    scene: { room: classroom, pose: think, mood: frustrated }
    simple: |
      {hero}’s face was hot, and {their} hands hurt.
      “{thought},” {they} thought.
      + Tariq looked about to cry.
    rich: |
      {hero}’s hands hurt from pulling, and {their} face felt tight and hot.
      The block lay on the rug now, right between the two of them.
      + Each of them was watching it the way a cat watches a bug.
      “{thought},” {they} thought.
      + Yesterday they had shared a bag of pretzels, but that seemed long ago.
      Playtime was running out, and no one was playing.
  attempt:
    scene: { room: classroom, pose: think, mood: determined, prop: blocks }
    simple: |
      “What do you need it for?” asked {hero}.
      “For my plane to land on,” said Tariq.
      “Could it land on my roof?”
      + Tariq thought hard.
    rich: |
      {hero} saw that there was one thing {they} did not know yet.
      “I need it for a roof, but what do you need it for?”
      “It’s a runway, and my plane has been up for ages,” said Tariq.
      {hero} looked at the block, first on top and then underneath.
      + The zebra would only be using one side of it.
      “What if I get the bottom, and you get the top?” {they} said.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: blocks }
    simple: |
      {hero} and Tariq fixed the wall.
      Now the zoo had a runway on top.
      + It was a lot more noisy.
      The zebra took the first flight out.
    rich: |
      First they had to fix the walls, and they were both still a bit grumpy.
      {hero} had to move the zoo over, and Tariq had to promise soft landings.
      + It was not quite what either of them had wanted in the first place.
      Then they each took an end and set the long block on top.
      The plane came in low and stopped right over the zebra’s head.
      By cleanup time, the zebra had been to Florida twice.
older:
  titles: ["{hero} and the Locker Line", "The Tape Down the Middle", "{hero} Draws a New Border"]
  slots: { adult: Mr. Castellano, feeling: anger, trouble: the shared locker, thought: "Giving in means I lose", step: ask what Meera needs }
  recap:
    premise: "{hero} had to share a locker with Meera, and the two fought about it daily."
    outcome: "{hero} asked what Meera needed, said what {they} needed, and offered to split the shelves."
    role: "{their} teacher"
    slots: { step: ask what each side needs }
  problem:
    scene: { room: classroom, pose: stand, mood: frustrated, prop: backpack }
    simple: |
      {hero} had to share a locker with Meera.
      Her gear had crushed {hero}’s lunch again.
      “No swaps,” said their teacher, {adult}.
      + It was the third flat lunch that week.
    rich: |
      The school was short on lockers, so {hero} had to share one with Meera.
      They had been friends for years, but that was before hockey season.
      Now her gear bag lived on top of {hero}’s lunch.
      + Today’s sandwich was thin enough to be mailed.
      “No swaps, I’m afraid,” said {adult}, who taught across the hall.
      “But I’m right here if you two get stuck.”
  setback:
    scene: { room: classroom, pose: stand, mood: frustrated, prop: backpack }
    simple: |
      {hero} dumped her bag in the hall.
      “You always hog it all,” {they} said.
      “Well, you always make me late!” snapped Meera.
      + People turned to look.
    rich: |
      {hero} ran a strip of tape down the middle and dumped her bag in the hall.
      “You always hog the whole thing,” {they} said when Meera showed up.
      “Well, you always stand there for an hour and make me late,” said Meera.
      + She went on to mention something that had happened in second grade.
      Soon the fight was about who was more selfish in general.
      She turned her back and began to stuff the bag in again.
  low_point:
    scene: { room: classroom, pose: think, mood: frustrated }
    simple: |
      {hero}’s jaw was clamped tight.
      “{thought},” {they} thought.
      + But winning did not feel close.
    rich: |
      {hero}’s jaw was clamped so tight that {their} back teeth ached.
      Three perfect comebacks were lined up and ready to go.
      + At least one of them was the kind that could never be unsaid.
      “{thought},” {they} thought.
      + There were seven months of school left, and only the one locker.
      The worst part was that Meera was who {they} would normally complain to.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      “I need my lunch safe,” said {hero}.
      “What do you need?”
      “To get in first, since my class is far.”
      + Those two things did not clash.
    rich: |
      {hero} noticed that {they} did not really want half of a locker.
      “All I need is a lunch that’s not flat, so what do you need?”
      Meera checked the question for traps before she answered.
      “To get in first, because my next class is way out by the gym.”
      + She had been marked late twice, which {hero} had not known.
      {they} peeled off the tape and stuck it back on sideways, under the top shelf.
  resolution:
    scene: { room: classroom, pose: hold, mood: happy, prop: apple }
    simple: |
      {hero} got the top shelf, and Meera went first.
      The locker still smelled like socks.
      + They were still working on that.
      At noon, {hero} gave Meera half a plump sandwich.
    rich: |
      The deal was that {hero} got the shelf and Meera got the first minute.
      Meera forgot on Thursday, and {hero} had to bring it up again.
      + That time it took two sentences, and neither of them contained the word “always.”
      The locker still smelled like hockey, and no deal was going to fix that.
      But on Friday, {hero} took out a sandwich with its full height.
      Meera measured it with a ruler and asked if she could have half.
report:
  summaries:
    - "We read a story in which {hero} and a friend clashed about {trouble}. Pushing harder made it worse, and asking what the other person needed led to a deal."
    - "In today’s story, {hero} and a friend both wanted their own way. Each gave up a little once they knew the reason behind the other’s demand."
  questions:
    - "What did each person in the story really need?"
    - "What happened when they both pushed harder?"
    - "What do we disagree about at home? What do you think each of us needs?"
    - "How can you tell when a deal is fair to both people?"
  tips:
    - "In a squabble, have each child finish the sentence “I need it because…” and then ask them for a plan that covers both reasons."
    - "Agree to try a solution for a few days and then check in. A trial is easier to accept than a final ruling."

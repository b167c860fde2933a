young:
  titles: ["{hero} and the Flat Zoo", "{hero} Roars", "A Road for {hero}’s Zoo"]
  slots: { adult: Mr. Amadi, feeling: anger, trouble: the block zoo, thought: He did it to be mean, step: use words to tell him }
  recap:
    premise: "Fitz crashed {hero}’s block zoo, and {hero} felt like roaring."
    outcome: "“That made me mad,” {hero} told Fitz, who helped rebuild."
    role: "{their} teacher"
    slots: { trouble: the wrecked zoo, step: say it in calm words }
  problem:
    scene: { room: classroom, pose: sit, mood: surprised, prop: blocks }
    simple: |
      {hero} built a zoo out of blocks.
      “Come see!” {they} called to {their} teacher, {adult}.
      Then a boy named Fitz drove through it.
      + His truck took out the whole bear house.
    rich: |
      {hero} had spent all of choice time building a zoo out of blocks.
      It had a bear house, a snake house and a bathroom for the goats.
      + The roof alone had taken four tries.
      “Come and see!” {they} called to {their} teacher, {adult}.
      But a boy named Fitz got there first, backing up a toy truck.
      + He was even making the beeping noise.
      The zoo came down with a long, loud clatter.
  setback:
    scene: { room: classroom, pose: stand, mood: frustrated, prop: blocks }
    simple: |
      {hero} roared and threw a block.
      It knocked down the last good wall.
      Fitz hid behind his truck.
      + The anger was still just as hot.
    rich: |
      The anger shot up through {hero} like hot soup boiling over.
      {they} roared, grabbed a block and threw it at the floor.
      + For one second, that felt exactly right.
      The block bounced and knocked down the only wall left.
      Now the goats had no bathroom, and Fitz was hiding behind his truck.
      + The whole room had gone quiet, even the hamster.
      There was one more block in {hero}’s hand.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad, prop: blocks }
    simple: |
      {hero}’s face felt as hot as toast.
      “{thought},” {they} thought.
      + Hot tears were on the way.
    rich: |
      {hero}’s face felt as hot as toast, and {their} teeth were shut tight.
      Another roar was stuck halfway up {their} throat.
      + It took up so much room that no words could get past it.
      “{thought},” {they} thought, and that made it hotter.
      + Down underneath the hot part was a small, sad part.
      No one had even seen the zoo when it was done.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined, prop: car }
    simple: |
      “Sorry I threw it, Fitz,” said {hero}.
      “I’m mad because I worked so hard.”
      + “My truck had no room,” said Fitz.
      Then {hero} said, “This zoo needs a road.”
    rich: |
      {hero} set the block down on the rug, where it could not fly.
      “I’m mad, Fitz, because I worked on that for so long,” {they} said.
      + It came out growly, but it came out in words.
      “I’m sorry, my truck had no room,” said Fitz in a small voice.
      {hero} looked, and it was true that the zoo had filled the whole rug.
      + Real zoos had trucks, or how would the bears get their lunch?
      “Then the next one needs a road,” {they} said.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: blocks }
    simple: |
      {hero} still missed the first zoo.
      But Fitz helped build a new one.
      + {adult} came to see it.
      Beep, beep, in came a truck full of goats!
    rich: |
      “Sorry I threw that,” {hero} said, and Fitz came out to help.
      There was only time to build half a zoo before lunch.
      + {they} still missed the first one, especially the roof.
      But this one had a wide road right down the middle.
      {adult} came to see it and paid one button to get in.
      + He asked to be shown the bathroom first.
      Then, very slowly, Fitz backed up with a truck full of goats.
older:
  titles: ["{hero} and the Ripped Poster", "{hero} Doesn’t Say It", "{hero} and the Great Juice Flood"]
  slots: { adult: Ms. Varga, feeling: anger, trouble: the ruined poster, thought: Nobody cares how hard I worked, step: say what I need }
  recap:
    premise: "Dev had spilled juice on {hero}’s poster, after three nights of work."
    outcome: "{hero} told Dev, with no insults, how much it mattered, and Dev helped redo it."
    role: "{their} teacher"
    slots: { step: say it without insults }
  problem:
    scene: { room: classroom, pose: stand, mood: surprised, prop: map }
    simple: |
      {hero} spent three nights on a map for class.
      {their} teacher, {adult}, would grade it next.
      Then {their} partner, Dev, spilled juice on it.
      + “It’s just a map,” laughed Dev.
    rich: |
      {hero} had spent three nights inking a poster of the Nile.
      {their} partner, Dev, had so far supplied the tape.
      + Dev had also offered several opinions about the font.
      {adult}, who taught history, was two tables away with her grade book.
      That was when Dev’s elbow met his grape juice.
      + A purple lake spread quietly across most of Egypt.
      “Relax, it’s just a poster,” said Dev, and he laughed.
  setback:
    scene: { room: classroom, pose: stand, mood: frustrated, prop: map }
    simple: |
      {hero} yanked the map away, and it ripped.
      The whole class turned to stare.
      {they} had a cruel thing all set to say.
      + It would hurt Dev for a long time.
    rich: |
      It was the word “relax” that did it.
      {hero} yanked the poster away so hard that the wet corner tore off.
      + A chair went over too, with a bang that turned every head.
      Dev said to calm down, which has never once worked on anyone.
      {hero} knew just what to say to make Dev feel two inches tall.
      + It was something Dev had told {hero} in private, last spring.
      The words were lined up and ready to go.
  low_point:
    scene: { room: classroom, pose: think, mood: frustrated }
    simple: |
      {hero}’s pulse banged in {their} ears.
      “{thought},” {they} thought.
      + {their} hands would not stay still.
    rich: |
      {hero}’s pulse was banging in {their} ears like a fist on a door.
      The room had shrunk until there was nothing in it but Dev’s grin.
      + {their} eyes stung, which only made {them} angrier.
      “{thought},” {they} thought.
      + Somehow Dev had done the damage, and yet everyone was staring at {them}.
      The torn corner dripped purple onto {their} sleeve.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined, prop: map }
    simple: |
      {hero} left the cruel thing unsaid.
      “That took me three nights, so don’t laugh.”
      + Dev’s grin slid off his face.
      “I need you to help fix it,” {hero} said.
    rich: |
      {hero} could say the cruel thing or get the poster fixed, but not both.
      {they} picked the poster, though it was close.
      “That took me three nights, and I need you to stop laughing and help.”
      + {their} voice shook, but it stayed at an indoor volume.
      Dev’s grin slid off, and he said that he laughed when he felt bad.
      + Then he went for paper towels without being asked.
      {hero} stared at the stain and recalled that the Nile used to flood.
  resolution:
    scene: { room: classroom, pose: hold, mood: calm, prop: paintbrush }
    simple: |
      {adult} gave {hero} and Dev one more day.
      {hero} stayed a bit mad until lunch.
      + The rip got a neat strip of tape.
      By the stain, Dev wrote “Flood Zone.”
    rich: |
      {adult} heard both sides and gave the pair one more day.
      {hero} said sorry for the rip and stayed mad until about two o’clock.
      + The thing from last spring stayed private, and {they} {were} glad of that.
      Dev gave up his lunch break to mend the rip, which still showed.
      + It turned out that he really was good with tape.
      The next day, the map had a new purple zone marked “Yearly Flood.”
      {adult} leaned in close and asked why it smelled like grapes.
report:
  summaries:
    - "We read a story in which {hero} got very angry about {trouble}. The first burst made things worse, and then {hero} put the anger into words and got help with the repair."
    - "In today’s story, anger about {trouble} came fast and hot. {hero} was allowed to be mad, and found a way to say so without hurting anyone."
  questions:
    - "In the story, what happened when the anger came out fast? What happened when it came out in words?"
    - "What is the very first sign your body gives you that you are getting mad?"
    - "When you get angry, is there ever another feeling hiding under it?"
    - "When you are mad, do you want me close by or a little way off?"
  tips:
    - "In a hot moment, say little: “You’re really mad, and I’m here.” Save the talk about what happened until everyone has cooled down."
    - "On a calm day, list with {hero} what is fine to do when angry in your home, such as saying so, squeezing a cushion or leaving the room."

young:
  titles: ["{hero} and the Heavy What-If", "{hero} Brings the Rain", "One Line for {hero}"]
  slots: { adult: Ms. Okafor, feeling: worry, trouble: the class play, thought: I will forget it all, step: say one word }
  recap:
    premise: "{hero} had a line in the class play, and might forget it."
    outcome: "At practice, {hero} said one word, and the next one came."
    role: "{their} teacher"
    slots: { step: say just the first word }
  problem:
    scene: { room: classroom, pose: stand, mood: worried, prop: umbrella }
    simple: |
      {hero} was the rain in the class play.
      “One last practice!” said {their} teacher, {adult}.
      But what if {hero} forgot {their} line?
      + It was a very big what-if.
    rich: |
      {hero} was the rain in the class play, and the rain had one line.
      It was “Wake up, seeds,” and no one could grow until it was said.
      + {they} had said it to the mirror, the soap and both of {their} socks.
      “One last practice before the show,” called {their} teacher, {adult}.
      Then {hero} saw all the chairs set out in rows.
      + By two o’clock, there would be a person in every one.
      What if {they} opened {their} mouth and nothing came out?
  setback:
    scene: { room: classroom, pose: sit, mood: worried, prop: umbrella }
    simple: |
      {hero} hid behind a big umbrella.
      The worry came along and grew.
      “Where is our rain?” called the seeds.
      + Now the whole class was waiting.
    rich: |
      {hero} opened the big rain umbrella and hid behind it.
      But the worry came too, and in there it had room to grow.
      What if people laughed, and what if the whole play had to stop?
      + What if they were all still sitting there at bedtime?
      The children who played the seeds curled up on the rug and waited.
      + One of them lifted his head to look around.
      “Where is our rain?” they called.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s tummy felt full of wet sand.
      “{thought},” {they} thought.
      + Even {their} hands felt cold.
    rich: |
      {hero}’s tummy felt as if it were full of wet sand.
      {their} hands were cold, but {their} ears were hot.
      + {they} hunted for the line and found only more what-ifs.
      “{thought},” {they} thought, and it sounded true.
      + It was strange that a thing no one could see could weigh so much.
      The umbrella began to wobble.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: umbrella }
    simple: |
      Real rain starts with one drop, {hero} thought.
      {they} said just the first word, “Wake.”
      + It was a very small start.
      Then the rest dripped out: “up, seeds!”
    rich: |
      It came to {hero} that real rain does not fall all at once.
      It starts with one drop, so maybe a line could start with one word.
      {they} came out to the rug and tapped the umbrella, plip, plip.
      + The what-if came along, but it had to stay in back.
      “Wake,” {they} said, in a voice as small as a drip.
      + For a moment, that one word hung there all alone.
      Then “up, seeds” came trickling right after it.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: flower }
    simple: |
      At the show, {hero} still felt shaky.
      {they} said the line, drop by drop.
      + {adult} gave a thumbs-up.
      Up popped six seeds, and one sneezed!
    rich: |
      At the real show, the chairs were full and the worry came back.
      It was smaller now, about the size of a sock full of sand.
      + {adult} gave a thumbs-up from beside the paper sun.
      {hero} tapped the umbrella and let the first word fall.
      The line came out a bit soft, but the seeds heard it.
      + One by one, they stretched their green felt arms.
      Up they grew, all six of them, and the tallest one sneezed.
older:
  titles: ["{hero} and the Folded Form", "Two Nights at Pine Lake", "{hero}’s List of What-Ifs"]
  slots: { adult: Mr. Reyes, feeling: worry, trouble: the class trip, thought: I can’t last two nights, step: ask one question }
  recap:
    premise: "{hero} wanted to go on the class trip, but it meant two nights away."
    outcome: "{hero} asked what happens if you can’t sleep, and {adult} had a real answer."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: letter }
    simple: |
      {hero} wanted to go on the class trip.
      But two nights away felt scary.
      “Forms, please,” said {their} teacher, {adult}.
      + {hero}’s form was still in {their} bag.
    rich: |
      The class trip to Pine Lake meant canoes, a campfire and two nights away.
      {hero} had wanted to go ever since {they} first heard of it.
      Then one night {they} had thought, what if I can’t sleep there?
      + That question had invited several of its relatives, and none of them had left.
      Now the signed form had been in {their} bag for nine days.
      + It had been folded so often that it was starting to tear.
      “Last call for forms,” said {their} teacher, {adult}.
  setback:
    scene: { room: classroom, pose: think, mood: worried, prop: backpack }
    simple: |
      {hero} listed all that could go wrong.
      “Camp sounds dull,” {they} told the class.
      + It was not true at all.
      So the sign-up list went right past {them}.
    rich: |
      To get ahead of the worry, {hero} listed what could go wrong.
      By number twelve, the bus had left {them} in the woods.
      + Every answer {they} came up with seemed to hatch two more questions.
      “Which cabin do you want?” asked the girl at the next desk.
      “I might skip it, since it sounds kind of dull,” {hero} said.
      + The relief lasted for roughly three seconds.
      The girl shrugged and passed the cabin list right over {hero}’s head.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero}’s chest felt like a tight strap.
      “{thought},” {they} thought.
      + All around, kids were making plans.
    rich: |
      A strap seemed to pull tight around {hero}’s chest, one notch at a time.
      All around {them}, people were fighting over who got the top bunks.
      + Apparently nobody else had spent a week lying awake about it.
      Under all twelve worries sat the same thought: “{thought}.”
      + {they} had been on this trip a hundred times in {their} head, and never once enjoyed it.
      Staying home was meant to feel safe, but it just felt lonely.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: letter }
    simple: |
      {hero} circled the worst worry and showed {adult}.
      “What if I can’t sleep there?”
      “Then knock, and we’ll sit up,” he said.
      + “Some kid does that each year.”
    rich: |
      {hero} read down the list and saw that most of it grew from number one.
      {they} circled that one and took it to {adult}, with the form.
      “What really happens if someone can’t sleep there?” {they} asked.
      + It sounded much more ordinary out loud than it had at midnight.
      “They knock on my door, and we play cards on the porch,” he said.
      + “It happens every single year, and I usually lose.”
      {hero} smoothed out the form and put it on the pile.
  resolution:
    scene: { room: playground, pose: wave, mood: happy, prop: backpack }
    simple: |
      At camp, {hero} did lie awake a while.
      So did the kid in the next bunk.
      + They traded bad jokes until they dozed off.
      At dawn, they shared the first canoe.
    rich: |
      The worry came to Pine Lake too, though it took up less of the bag.
      On the first night, {hero} did lie awake for a long time.
      + {they} could see the porch light through the curtain, and knowing it was there helped.
      “Is anyone else still up?” whispered a voice from the next bunk.
      They traded bad jokes until one of them stopped answering.
      + The other eleven things on the list never showed up.
      At dawn, two yawning people pushed the first canoe into the mist.
report:
  summaries:
    - "We read a story in which {hero} had a worry about {trouble} that kept growing. Avoiding it made it bigger, and one small step made it easier to carry."
    - "In today’s story, {hero}’s what-ifs about {trouble} piled up until they felt too heavy. The worry did not vanish, but {hero} found a way to take part anyway."
  questions:
    - "In the story, what made the worry grow, and what made it shrink?"
    - "Where in your body do you notice a worry first?"
    - "Is there a what-if that visits you a lot? What does it say?"
    - "When did something turn out better than your worry said it would?"
  tips:
    - "Set aside ten minutes of “worry time,” well before bed. Listen first, then ask “What could you do if that happened?” instead of promising that it won’t."
    - "When {hero} wants to skip something out of worry, agree on one small part to try, and praise the trying however it goes."

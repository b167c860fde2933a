young:
  titles: ["{hero} and the Other Birthday Song", "{hero}’s Own Song", "Three Claps for {hero}"]
  slots: { adult: Ms. Calloway, feeling: shame, trouble: the birthday song, thought: Our way is the wrong way, step: teach one little part }
  recap:
    premise: "{hero} sang a song from home, and a boy said it was wrong."
    outcome: "{hero} taught the class the claps, and some kids joined in."
    role: "{their} teacher"
    slots: { trouble: the song from home, step: share one bit of the song }
  problem:
    scene: { room: classroom, pose: stand, mood: happy, prop: cake }
    simple: |
      “Let’s sing for Cosmo’s birthday,” said the teacher, {adult}.
      {hero} sang the birthday song from home, with claps.
      But the class sang a different one.
      + They all turned to look.
    rich: |
      In {hero}’s home, there was a special song for birthdays.
      It was very old, and it had three claps and a big shout at the end.
      + {they} had heard it every year of {their} life and thought that everybody had.
      “It’s Cosmo’s birthday, so let’s sing,” said {their} teacher, {adult}.
      {hero} started right in, good and loud, claps and all.
      + {they} had gotten all the way to the shout before {they} noticed.
      The rest of the class was singing something else.
  setback:
    scene: { room: classroom, pose: sit, mood: sad, prop: cake }
    simple: |
      “That’s not how it goes,” said Cosmo.
      “I know, it’s a dumb song,” said {hero}.
      Saying that felt even worse.
      + It was {their} best song.
    rich: |
      “That’s not how it goes,” said Cosmo, from under his paper crown.
      Two children giggled, and one did the claps in a silly way.
      “I know, it’s just a dumb song,” said {hero}.
      + {they} even giggled a little too, to be on the right side.
      Right away, {they} felt as if {they} had pinched someone {they} loved.
      + That song had always come with candles and a lap to sit on.
      {they} hid {their} hands under the table.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} felt like the one odd sock.
      “{thought},” {they} thought.
      + {their} cheeks were hot.
    rich: |
      {hero} felt like the one striped sock in a drawer full of white ones.
      {their} cheeks burned, and {their} chest felt small.
      + What else did {they} do at home that was not how it goes?
      “{thought},” {they} thought.
      + Maybe {they} should leave the song at the door each morning, like muddy boots.
      But it kept on humming inside {them}, very softly.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined, prop: cake }
    simple: |
      “It’s not dumb,” said {hero}.
      “At my home, we sing it to people we like.”
      “You can have two songs, Cosmo.”
      + {they} showed him where to clap.
    rich: |
      {hero} thought about how no one is ever sorry to get two presents.
      “It’s not dumb, I said that wrong,” {they} told Cosmo.
      “It’s how it goes at my home, and we only sing it to people we like.”
      + {their} voice was small at first, but it stood up straight.
      “You can have two songs, if you want.”
      + Cosmo had not known that this was allowed.
      {hero} brought {their} hands back out and showed him where the claps went.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: cake }
    simple: |
      Most of the class clapped in the wrong spot.
      {hero} sang it loud all the same.
      + {adult} did the best shout.
      “Do mine in May!” said a girl.
    rich: |
      {adult} asked {hero} to lead, and {they} took it nice and slow.
      Most of the class clapped in the wrong place, and one boy did not join in.
      But the shout at the end was so big that the crown fell off Cosmo.
      + Then a girl named Oksana said that at her house, they pull your ears.
      {hero} could hardly wait to tell about it at home.
      + {they} hummed all through cupcakes, with no hiding.
      In line for recess, someone tapped {their} arm and said, “My birthday’s in May.”
older:
  titles: ["{hero} and the Dented Tin", "What’s in {hero}’s Lunch?", "{hero} Lifts the Lid"]
  slots: { adult: Mr. Abernathy, feeling: shame, trouble: the lunch from home, thought: I should just be like them, step: take the lid back off }
  recap:
    premise: "A boy had mocked {hero}’s lunch, an old family dish, and {hero} had laughed along."
    outcome: "{hero} brought the dish again, and {adult} made it clear that the remarks would stop."
    role: "{their} teacher"
    slots: { step: bring that lunch again }
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: box }
    simple: |
      {hero} had helped cook an old family dish.
      {they} brought some for lunch in {adult}’s room.
      “What is that smell?” said a boy named Bryce.
      + Heads turned all down the table.
    rich: |
      {hero}’s family had a dish that took all of Sunday to make.
      The recipe had never been written down, and this year {they} had been taught it.
      On Monday, {they} brought some to school in a dented tin.
      + It was the first batch {they} had ever seasoned without help.
      It was raining, so the class ate in homeroom with {adult}.
      + The windows were shut, and twenty sandwiches smelled of nothing at all.
      “Whoa, what is that smell?” said a boy named Bryce.
  setback:
    scene: { room: classroom, pose: sit, mood: sad, prop: box }
    simple: |
      {hero} snapped the lid back on.
      “I know, it’s gross,” {they} said.
      Bryce laughed, and {hero} felt sick.
      + {they} held the tin over the trash.
    rich: |
      {hero} had the lid back on in under a second.
      “I know, it’s gross, they make me bring it,” {they} heard {themself} say.
      Bryce laughed and went back to his chips, so in a way it had worked.
      + All it had cost was an entire Sunday and everyone {hero} loved.
      To finish the job, {hero} took the tin over to the trash can.
      + It was still warm, because someone had gotten up early to heat it.
      {they} held it there and could not make {their} wrist turn.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} was hungry and sick at once.
      “{thought},” {they} thought.
      + It was hard work to be two people.
    rich: |
      {hero}’s stomach was growling and knotted at the same time.
      {they} felt like two people, one for home and one for school.
      + Keeping them from ever meeting was turning into a full-time job.
      “{thought},” {they} thought.
      + {they} could ask for plain cheese sandwiches, and say that it was to save time.
      {they} pictured the faces at home when {they} asked for something else.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: box }
    simple: |
      {hero} sat back down and took off the lid.
      “I lied, I love this, and I made it.”
      {they} told Bryce its real name.
      + “You can ask, but don’t be rude.”
    rich: |
      That recipe had lasted a hundred years, and {hero} figured it could outlast Bryce.
      {they} went back to {their} seat and took the lid off.
      “Actually, it’s my favorite, and I made it,” {they} said.
      + {they} gave its real name, the way it was said at home, without flattening it.
      “You can ask me what’s in it, but don’t make that face.”
      + {their} heart was pounding, which seemed like a lot of drama for a lunch.
      Then {they} took a large bite.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: basket }
    simple: |
      {adult} had a word with Bryce, who said sorry.
      Then a girl asked {hero} for a taste.
      + The girl asked for one more.
      The next week, {hero} packed two forks.
    rich: |
      {adult} had a quiet word with Bryce, who came back and mumbled a sorry.
      He did not want a taste, and {hero} found that {they} did not need him to.
      But Dalia, across the table, had been watching the tin.
      + She said that she had been eating her grandmother’s fish cakes on the bus since fourth grade.
      She tried a bite, shut her eyes and asked what the sour part was.
      + “Family secret,” said {hero}, and enjoyed saying it.
      The next Monday, there were two tins on the table, both open.
report:
  summaries:
    - "We read a story in which something from {hero}’s home stood out at school. {hero} first made fun of it to fit in, then took that back and shared it with pride."
    - "In today’s story, a classmate’s remark about {trouble} made {hero} want to hide it. {hero} chose to claim it instead. The family tradition in the story is made up."
  questions:
    - "In the story, why did the hero feel worse after laughing along?"
    - "What is something our family does that you really like?"
    - "Is there anything from home that you would rather not show at school?"
    - "What could you say if someone called it weird?"
  tips:
    - "Tell {hero} the story behind a name, a dish or a custom of yours. It is easier to stand up for something when you know where it came from."
    - "If {hero} wants to keep something private at school, ask why without taking it personally. Tell the school if remarks about your family or culture keep happening."
